export interface SlicePosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getSlicePosition(
  index: number,
  rowCount: number,
): SlicePosition {
  return {isFirst: index === 0, isLast: index === rowCount - 1};
}
