import { type ReactElement, type ReactNode, useId } from 'react';

interface PanelSectionProps {
  title: string;
  children: ReactNode;
}

export function PanelSection({ title, children }: PanelSectionProps): ReactElement {
  return (
    <section className="panel-section" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface PanelSelectProps<Value extends string> {
  label: string;
  value: Value;
  /** Maps each value to its label. */
  options: Record<Value, string>;
  onChange(value: Value): void;
}

export function PanelSelect<Value extends string>({
  label,
  value,
  options,
  onChange,
}: PanelSelectProps<Value>): ReactElement {
  const id = useId();
  return (
    <div className="panel-field">
      <label htmlFor={id}>{label}</label>
      <select id={id} value={value} onChange={event => onChange(event.target.value as Value)}>
        {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
}
