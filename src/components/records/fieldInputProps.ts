/** Props of a labelled, controlled input. A null `value` means that it is empty. */
export interface FieldInputProps<Value> {
  label: string;
  value: Value | null;
  onChange: (value: Value | null) => void;
  isRequired?: boolean;
  error?: string;
}
