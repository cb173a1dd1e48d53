import {useAirframeOptions} from '@hooks/useAirframeOptions';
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
  // A flight of a deleted airframe keeps that airframe as an option.
  const [openedId] = useState(selectedId);
  const options = useAirframeOptions([openedId, selectedId].filter(Boolean));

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
    options,
    openAddAirframe() {
      idsBeforeAddingRef.current = airframes.map(({id}) => id);
      navigation.navigate('AddAirframe');
    },
  };
}
