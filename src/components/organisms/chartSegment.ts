import type {ColorName} from '@theme/colors';

export interface ChartSegment {
  value: number;
  /** Unique within a donut or a bar. */
  color: ColorName;
}
