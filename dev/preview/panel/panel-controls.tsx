import type { ComponentType, ReactElement, ReactNode } from 'react';

export type PanelOption<Value> = { value: Value; label: string; Icon?: ComponentType<{ size: number }> };

type OptionGroupProps<Value> = {
  label: string;
  options: PanelOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

type SwitchProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

export function PanelCard({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section className="panel-card" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function PanelOptionGroup<Value>({ label, options, value, onChange }: OptionGroupProps<Value>): ReactElement {
  return (
    <div className="panel-options" role="group" aria-label={label}>
      {options.map(({ Icon, ...option }) => (
        <button
          key={option.label}
          type="button"
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {Icon && <Icon size={20} />}
          {option.label}
        </button>
      ))}
    </div>
  );
}

export function PanelSwitch({ label, isOn, onChange }: SwitchProps): ReactElement {
  return (
    <label className="panel-row">
      {label}
      <input type="checkbox" role="switch" checked={isOn} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}
