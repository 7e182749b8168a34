import type { Profile } from '@streetglow/api/contracts/profiles';
import type { ReportTarget } from '@streetglow/api/contracts/reports';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState, type ReactNode } from 'react';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet.tsx';
import { ReportSheet } from '../reports/ReportSheet.tsx';
import { RelationshipDialog } from './RelationshipDialog.tsx';

/** A screen keeps `user` in its state, because an action of the menu removes that user from the query cache. */
export type UserMenuState = { user: Profile; isVisible: boolean; reportTarget?: ReportTarget };

type UserMenuProps = UserMenuState & { hasProfileLink?: boolean; onClose: () => void; onBlocked?: () => void };

/** The menu of a user, with the dialogs that it opens. It must stay mounted after `onClose`. */
export function UserMenu({
  user,
  isVisible,
  reportTarget = { targetKind: 'user', targetId: user.id },
  hasProfileLink = true,
  onClose,
  onBlocked,
}: UserMenuProps): ReactNode {
  const [dialog, setDialog] = useState<'remove' | 'report' | 'block' | null>(null);
  const closeDialog = (): void => setDialog(null);

  const actions: SheetAction[] = [];
  if (hasProfileLink) {
    actions.push({ label: 'View profile', icon: CircleUserRound, onPress: () => router.navigate(`/user/${user.id}`) });
  }
  if (user.relationship === 'friend') {
    actions.push({ label: 'Remove friend', icon: UserRoundMinus, onPress: () => setDialog('remove') });
  }
  actions.push(
    { label: 'Report', icon: Flag, onPress: () => setDialog('report') },
    { label: 'Block', icon: Ban, isDestructive: true, onPress: () => setDialog('block') },
  );

  return (
    <>
      <ActionSheet isVisible={isVisible} title={user.displayName} actions={actions} onClose={onClose} />
      <RelationshipDialog action="removeFriend" user={user} isVisible={dialog === 'remove'} onClose={closeDialog} />
      <ReportSheet {...reportTarget} isVisible={dialog === 'report'} onClose={closeDialog} />
      <RelationshipDialog
        action="blockUser"
        user={user}
        isVisible={dialog === 'block'}
        onClose={closeDialog}
        onSuccess={onBlocked}
      />
    </>
  );
}
