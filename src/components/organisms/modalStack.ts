import {useEffect, useId, useLayoutEffect} from 'react';
import {create} from 'zustand';

interface ModalEntry {
  id: string;
  isClosing: boolean;
}

/** The mounted modals, bottom first. */
const useModalStack = create<{entries: ModalEntry[]}>(() => ({entries: []}));

function updateEntries(update: (entries: ModalEntry[]) => ModalEntry[]) {
  useModalStack.setState(({entries}) => ({entries: update(entries)}));
}

function hasEntry(id: string): boolean {
  return useModalStack.getState().entries.some(entry => entry.id === id);
}

function removeEntry(id: string) {
  if (hasEntry(id)) {
    updateEntries(entries => entries.filter(entry => entry.id !== id));
  }
}

export function useHasOpenModal(): boolean {
  return useModalStack(state => state.entries.length > 0);
}

/**
 * Orders modal transitions. iOS cannot present a modal while another is closing, nor dismiss one
 * that has another above it, so a modal opens after the closing ones and they close top first.
 */
export function useModalTransition(isVisible: boolean) {
  const id = useId();
  const entries = useModalStack(state => state.entries);

  // A layout effect, so that a modal opened by the same render sees this one closing.
  useLayoutEffect(() => {
    if (!isVisible && hasEntry(id)) {
      updateEntries(current =>
        current.map(entry => (entry.id === id ? {id, isClosing: true} : entry)),
      );
    }
  }, [id, isVisible]);

  useEffect(() => {
    const isAnyClosing = useModalStack
      .getState()
      .entries.some(entry => entry.isClosing);
    if (isVisible && !isAnyClosing && !hasEntry(id)) {
      updateEntries(current => [...current, {id, isClosing: false}]);
    }
  }, [id, isVisible, entries]);

  useEffect(() => () => removeEntry(id), [id]);

  const isTopmost = entries.at(-1)?.id === id;
  return {
    isMounted: entries.some(entry => entry.id === id),
    isShown: !(isTopmost && entries.some(entry => entry.isClosing)),
    isTopmost,
    handleHidden: () => removeEntry(id),
  };
}
