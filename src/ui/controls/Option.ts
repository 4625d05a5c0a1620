export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown beside the label of a chip or tab. */
  count?: number;
  /** Shown under the label in a picker. */
  description?: string;
}

export interface SelectorProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
