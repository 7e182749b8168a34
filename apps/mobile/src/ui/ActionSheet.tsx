import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactNode } from 'react';
import { ListRow } from './ListRow.tsx';
import { RowGroup } from './RowGroup.tsx';
import { Sheet } from './Sheet.tsx';
import { Text } from './Text.tsx';

export type SheetAction = {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

type ActionSheetProps = {
  isVisible: boolean;
  title: string;
  message?: string;
  actions: readonly SheetAction[];
  onClose: () => void;
};

/** A menu. The chosen action runs after the sheet has closed, so it can open another sheet or a system picker. */
export function ActionSheet({ isVisible, title, message, actions, onClose }: ActionSheetProps): ReactNode {
  const selectedActionRef = useRef<SheetAction | null>(null);

  function selectAction(action: SheetAction): void {
    selectedActionRef.current = action;
    onClose();
  }

  function runSelectedAction(): void {
    selectedActionRef.current?.onPress();
    selectedActionRef.current = null;
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose} onHidden={runSelectedAction}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      <RowGroup isFlush>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            isDisabled={action.isDisabled}
            hasChevron={false}
            onPress={() => selectAction(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
