import {
  DAY_RESOLUTIONS,
  getDayResolution,
  type DayConflict,
} from '@bladetime/core';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import type {ImportReview} from '@hooks/import/useImportReview';
import {useIsCompact} from '@theme/useIsCompact';
import {useTranslation} from 'react-i18next';

interface ResolutionControlProps {
  label: string;
  conflicts: readonly DayConflict[];
  review: ImportReview;
}

/** One choice for all of `conflicts`. No segment is selected while their choices differ. */
export function ResolutionControl({
  label,
  conflicts,
  review,
}: ResolutionControlProps) {
  const {t} = useTranslation();
  const labelGroup = useIsCompact() ? 'resolutionShort' : 'resolution';
  const sharedResolution = DAY_RESOLUTIONS.find(resolution =>
    conflicts.every(
      conflict => getDayResolution(review.decisions, conflict) === resolution,
    ),
  );
  return (
    <SegmentedControl
      label={label}
      options={DAY_RESOLUTIONS.map(value => ({
        value,
        label: t(`import.conflict.${labelGroup}.${value}`),
      }))}
      value={sharedResolution}
      onChange={resolution =>
        resolution && review.resolveConflicts(conflicts, resolution)
      }
    />
  );
}
