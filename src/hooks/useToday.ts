import type {CalendarDate} from '@bladetime/core';
import {useStore} from 'zustand';
import {useRuntime} from './useRuntime';

export function useToday(): CalendarDate {
  return useStore(useRuntime().todayStore, state => state.today);
}
