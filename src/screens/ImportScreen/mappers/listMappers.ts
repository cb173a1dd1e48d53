import type {
  DayConflict,
  DuplicateReason,
  ImportCandidate,
  ImportPreview,
  RejectedRow,
} from '@bladetime/core';
import {
  getSlicePosition,
  type SlicePosition,
} from '@components/molecules/slicePosition';
import type {PlannedImport} from '@hooks/import/useImportReview';

/** A collapsed section keeps the totals under it near the top of the list. */
const COLLAPSED_ITEM_COUNT = 3;

export type RowFilter = 'ready' | 'duplicates' | 'errors';
export type ListSection = RowFilter | 'conflicts';

export type PreviewItem =
  | {type: 'ready'; candidate: ImportCandidate; position: SlicePosition}
  | {
      type: 'duplicate';
      candidate: ImportCandidate;
      reason: DuplicateReason;
      position: SlicePosition;
    }
  | {type: 'error'; row: RejectedRow; position: SlicePosition}
  | {type: 'conflictHeader'; conflicts: readonly DayConflict[]}
  | {type: 'conflict'; conflict: DayConflict}
  | {type: 'duplicateHint'}
  | {type: 'showAll'; section: ListSection; count: number};

/** Returns the filter with the highest priority: conflicts, then errors. */
export function getInitialFilter(preview: ImportPreview): RowFilter {
  const {candidates, conflicts, duplicates, rejectedRows} = preview;
  if (conflicts.length > 0) {
    return 'duplicates';
  }
  if (rejectedRows.length > 0) {
    return 'errors';
  }
  return duplicates.size > 0 && duplicates.size === candidates.length
    ? 'duplicates'
    : 'ready';
}

export function buildPreviewItems(
  {preview, plan}: PlannedImport,
  filter: RowFilter,
  expandedSections: readonly ListSection[],
): PreviewItem[] {
  function buildSection<Value>(
    section: ListSection,
    values: readonly Value[],
    toItem: (value: Value, position: SlicePosition) => PreviewItem,
    header?: PreviewItem,
  ): PreviewItem[] {
    const count = values.length;
    const isCollapsed =
      count > COLLAPSED_ITEM_COUNT + 1 && !expandedSections.includes(section);
    const visibleValues = isCollapsed
      ? values.slice(0, COLLAPSED_ITEM_COUNT)
      : values;
    return [
      ...(header && count > 0 ? [header] : []),
      ...visibleValues.map((value, index) =>
        toItem(value, getSlicePosition(index, visibleValues.length)),
      ),
      ...(isCollapsed ? [{type: 'showAll', section, count} as const] : []),
    ];
  }

  const {conflicts, duplicates, rejectedRows} = preview;
  switch (filter) {
    case 'ready':
      return buildSection(
        'ready',
        plan.addedCandidates,
        (candidate, position) => ({type: 'ready', candidate, position}),
      );
    case 'errors':
      return buildSection('errors', rejectedRows, (row, position) => ({
        type: 'error',
        row,
        position,
      }));
    case 'duplicates':
      return [
        ...buildSection(
          'conflicts',
          conflicts,
          conflict => ({type: 'conflict', conflict}),
          {type: 'conflictHeader', conflicts},
        ),
        ...buildSection(
          'duplicates',
          [...duplicates].sort(([left], [right]) => left.line - right.line),
          ([candidate, reason], position) => ({
            type: 'duplicate',
            candidate,
            reason,
            position,
          }),
          {type: 'duplicateHint'},
        ),
      ];
  }
}
