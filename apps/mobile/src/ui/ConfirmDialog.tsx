import type { ReactNode } from 'react';
import { Button } from './Button.tsx';
import { ErrorText } from './ErrorText.tsx';
import { Sheet } from './Sheet.tsx';
import { Text } from './Text.tsx';

export type ConfirmDialogProps = {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller hides the dialog, so it can stay open while the action is pending or after it fails. */
  onConfirm: () => void;
  onCancel: () => void;
  isPending?: boolean;
  error?: string | null;
  children?: ReactNode;
};

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isPending,
  error,
  children,
}: ConfirmDialogProps): ReactNode {
  const buttons = (
    <>
      <ErrorText message={error} />
      <Button label={confirmLabel} variant="destructive" isPending={isPending} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </>
  );
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onCancel} footer={buttons}>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}
