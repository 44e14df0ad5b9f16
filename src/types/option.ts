/** One choice of a select, a chip group or a segmented control. */
export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}
