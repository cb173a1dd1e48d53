import type {Profile} from '@bladetime/core';
import {createContext, useContext} from 'react';

/** Provided around the screens that follow setup. */
export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (!profile) {
    throw new Error('useProfile must be called inside ProfileContext');
  }
  return profile;
}
