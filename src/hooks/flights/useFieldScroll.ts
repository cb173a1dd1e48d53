import {TIME_CATEGORIES, type TimeCategory} from '@bladetime/core';
import type {FormScrollHandle} from '@components/organisms/FormScrollView';
import {useCallback, useRef, type RefCallback} from 'react';
import type {FieldErrors} from 'react-hook-form';
import {Keyboard, type View} from 'react-native';
import type {FlightFormValues} from './flightForm';

/** In screen order. */
const DETAIL_FIELDS = [
  'dutyPosition',
  'mission',
  'tail',
  'tags',
  'remarks',
] as const;

type AnchorName = TimeCategory | (typeof DETAIL_FIELDS)[number];

/** Returns the props of the view that encloses the field `name`, so that it can be scrolled to. */
export type RegisterAnchor = (name: AnchorName) => {
  ref: RefCallback<View>;
  collapsable: false;
};

/** Returns undefined when the first error is in the total card, at the top. */
function findFirstAnchor(
  errors: FieldErrors<FlightFormValues>,
): AnchorName | undefined {
  if (errors.date || errors.airframeId || errors.durationTenths?.root) {
    return undefined;
  }
  const detailErrors = {...errors, tags: errors.tags ?? errors.pendingTag};
  return (
    TIME_CATEGORIES.find(category => errors.durationTenths?.[category]) ??
    DETAIL_FIELDS.find(name => detailErrors[name])
  );
}

export function useFieldScroll() {
  const scrollRef = useRef<FormScrollHandle>(null);
  const contentRef = useRef<View>(null);
  const anchorsRef = useRef<Partial<Record<AnchorName, View | null>>>({});

  const registerAnchor = useCallback<RegisterAnchor>(
    name => ({
      ref: view => {
        anchorsRef.current[name] = view;
      },
      collapsable: false,
    }),
    [],
  );

  const revealField = useCallback((name: AnchorName) => {
    const anchor = anchorsRef.current[name];
    if (anchor) {
      scrollRef.current?.revealView(anchor);
    }
  }, []);

  function scrollToFirstError(errors: FieldErrors<FlightFormValues>) {
    Keyboard.dismiss();
    const name = findFirstAnchor(errors);
    const anchor = name && anchorsRef.current[name];
    if (anchor && contentRef.current) {
      anchor.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollToOffset(y),
      );
    } else {
      scrollRef.current?.scrollToOffset(0);
    }
  }

  return {
    scrollRef,
    contentRef,
    registerAnchor,
    revealField,
    scrollToFirstError,
  };
}
