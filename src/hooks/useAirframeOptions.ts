import {getAirframeName} from '@bladetime/core';
import type {Option} from '@components/molecules/option';
import {useLogbook} from './useLogbook';

/** Returns an option for each live airframe and each of `extraIds`, which may be deleted. */
export function useAirframeOptions(
  extraIds: readonly string[],
): Option<string>[] {
  const airframes = useLogbook(state => state.airframes);
  const airframeNames = useLogbook(state => state.airframeNames);
  const ids = new Set([...airframes.map(airframe => airframe.id), ...extraIds]);
  return [...ids].map(id => ({
    value: id,
    label: getAirframeName(airframeNames, id),
  }));
}
