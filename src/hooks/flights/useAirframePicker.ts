import {getAirframeName} from '@bladetime/core';
import {useLogbook} from '@hooks/useLogbook';
import {useStackNavigation} from '@navigation/navigationHooks';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';

export function useAirframePicker(
  selectedId: string,
  onSelect: (airframeId: string) => void,
) {
  const navigation = useStackNavigation();
  const airframes = useLogbook(state => state.airframes);
  const airframeNames = useLogbook(state => state.airframeNames);
  // A flight of a deleted airframe keeps that airframe as an option.
  const [openedId] = useState(selectedId);
  const liveIds = airframes.map(airframe => airframe.id);

  // Set only while AddAirframe is open: an airframe that a sync delivers must not change the selection.
  const idsBeforeAddingRef = useRef<string[] | null>(null);
  const isFocused = useIsFocused();
  useEffect(() => {
    const previousIds = idsBeforeAddingRef.current;
    if (isFocused && previousIds) {
      idsBeforeAddingRef.current = null;
      const addedAirframe = airframes.find(({id}) => !previousIds.includes(id));
      if (addedAirframe) {
        onSelect(addedAirframe.id);
      }
    }
  }, [isFocused, airframes, onSelect]);

  return {
    options: [...new Set([...liveIds, openedId, selectedId])]
      .filter(Boolean)
      .map(id => ({value: id, label: getAirframeName(airframeNames, id)})),
    openAddAirframe() {
      idsBeforeAddingRef.current = liveIds;
      navigation.navigate('AddAirframe');
    },
  };
}
