import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { OptionRow } from './OptionRow.tsx';
import { RowGroup } from './RowGroup.tsx';
import { Sheet } from './Sheet.tsx';
import { Text } from './Text.tsx';

export type SheetOption<Value> = { value: Value; label: string; description?: string; icon?: LucideIcon };

type OptionSheetProps<Value> = {
  isVisible: boolean;
  title: string;
  message?: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
};

/** A single-choice picker that closes on selection. */
export function OptionSheet<Value>({
  isVisible,
  title,
  message,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      <RowGroup role="radiogroup" isFlush>
        {options.map((option) => (
          <OptionRow
            key={option.label}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
