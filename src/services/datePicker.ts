export interface DatePickerProps {
  /** Only the local year, month and day are meaningful. */
  value: Date;
  /** BCP 47 language tag. */
  locale: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onSelect(date: Date): void;
  onDismiss(): void;
}

/** `dialog`: mounting the picker opens a system dialog. `inline`: it renders a calendar in place. */
export type DatePickerPresentation = 'dialog' | 'inline';
