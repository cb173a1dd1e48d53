export interface LabeledValue {
  label: string;
  value: string;
}

export interface TableColumn {
  label: string;
  /** In a PDF. Columns without a width share the remaining space. */
  widthPx?: number;
  /** Right-aligned in a PDF, and never wrapped. */
  isNumeric?: boolean;
}

export interface TableRow {
  cells: string[];
  /** Paragraphs under the row, in a PDF. */
  details?: string[];
}

/** Plain text only: each file format escapes it. */
export interface Table {
  title: string;
  note?: string;
  columns: TableColumn[];
  rows: TableRow[];
  totalCells?: string[];
}
