import type { UserSummary } from '@streetglow/api/contracts/profiles';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../ui/Button.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { useShowToast } from '../../ui/toast.ts';
import { getRelationshipErrorMessage, useRelationshipAction } from './relationship-changes.ts';

/** The user's name completes `labelPrefix` to the accessibility label. */
const BUTTONS = {
  sendRequest: { label: 'Add friend', labelPrefix: 'Add friend', variant: 'primary', toast: 'Friend request sent' },
  acceptRequest: { label: 'Accept', labelPrefix: 'Accept', variant: 'primary', toast: 'You’re now friends' },
  declineRequest: { label: 'Decline', labelPrefix: 'Decline', variant: 'secondary', toast: 'Request declined' },
  cancelRequest: {
    label: 'Cancel request',
    labelPrefix: 'Cancel request to',
    variant: 'secondary',
    toast: 'Request cancelled',
  },
  unblockUser: { label: 'Unblock', labelPrefix: 'Unblock', variant: 'secondary', toast: 'Unblocked' },
} as const;

type RelationshipButtonProps = Pick<ButtonProps, 'size' | 'style' | 'variant'> & {
  action: keyof typeof BUTTONS;
  user: UserSummary;
  shortLabel?: string;
  /** Replaces the visible label. */
  icon?: LucideIcon;
};

/** Runs one of the actions that need no confirmation. */
export function RelationshipButton({
  action,
  user,
  shortLabel,
  icon,
  size = 'small',
  variant = BUTTONS[action].variant,
  style,
}: RelationshipButtonProps): ReactNode {
  const { label, labelPrefix, toast } = BUTTONS[action];
  const showToast = useShowToast();
  const mutation = useRelationshipAction(action, {
    onSuccess: () => showToast({ message: toast }),
    onError: (error) => showToast({ message: getRelationshipErrorMessage(error), tone: 'danger' }),
  });
  const accessibilityLabel = `${labelPrefix} ${user.displayName}`;
  const controlProps = { isPending: mutation.isPending, onPress: () => mutation.mutate(user.id), style };

  if (icon) {
    return (
      <IconButton icon={icon} label={accessibilityLabel} variant="plain" color="textSecondary" {...controlProps} />
    );
  }
  return (
    <Button
      label={shortLabel ?? label}
      accessibilityLabel={accessibilityLabel}
      variant={variant}
      size={size}
      {...controlProps}
    />
  );
}
