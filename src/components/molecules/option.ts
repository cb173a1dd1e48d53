export interface Option<Value> {
  value: Value;
  /** Unique within a list of options. */
  label: string;
  description?: string;
}
