import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { logBackgroundError } from '../../data/errors.ts';
import { useUserServices } from '../../data/services.ts';
import { ActionSheet } from '../../ui/ActionSheet.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { getFirstName } from '../friends/first-name.ts';
import { RelationshipDialog } from '../friends/RelationshipDialog.tsx';
import { ReportSheet } from '../reports/ReportSheet.tsx';
import type { Pin } from './pins.ts';
import { evictAuthorPosts } from './post-cache.ts';

/** The menu of another user's pin. */
export function OtherPinMenu({ pin: { id, author }, onBlocked }: { pin: Pin; onBlocked: () => void }): ReactNode {
  const services = useUserServices();
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'report' | 'block' | null>(null);
  const closeSheet = (): void => setVisibleSheet(null);

  function handleBlocked(): void {
    onBlocked();
    evictAuthorPosts(services, author.id).catch(logBackgroundError);
  }

  return (
    <>
      <IconButton icon={Ellipsis} label="More options" onPress={() => setVisibleSheet('menu')} />
      <ActionSheet
        isVisible={visibleSheet === 'menu'}
        title={`Pin by ${author.displayName}`}
        actions={[
          { label: 'Report pin', icon: Flag, onPress: () => setVisibleSheet('report') },
          {
            label: `Block ${getFirstName(author)}`,
            icon: Ban,
            isDestructive: true,
            onPress: () => setVisibleSheet('block'),
          },
        ]}
        onClose={closeSheet}
      />
      <ReportSheet targetKind="post" targetId={id} isVisible={visibleSheet === 'report'} onClose={closeSheet} />
      <RelationshipDialog
        action="blockUser"
        user={author}
        isVisible={visibleSheet === 'block'}
        onClose={closeSheet}
        onSuccess={handleBlocked}
      />
    </>
  );
}
