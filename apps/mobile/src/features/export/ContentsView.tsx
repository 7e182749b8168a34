import { useQuery } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../data/device-hooks.ts';
import { getErrorMessage } from '../../data/errors.ts';
import { useUserServices } from '../../data/services.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Header } from '../../ui/Header.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { ScreenTitle } from '../../ui/ScreenTitle.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { Text } from '../../ui/Text.tsx';
import { formatActivityCount } from '../activities/activity-labels.ts';
import { formatPinCount } from '../posts/pin-labels.ts';
import { OfflineBanner } from '../query-status/OfflineBanner.tsx';
import { SensitiveDataNotice } from './SensitiveDataNotice.tsx';

type ContentsViewProps = { error: unknown; onExport: () => void };

const EXPORT_ERROR_MESSAGES = {
  TOO_MANY_REQUESTS: 'You’ve exported several times just now. Try again in an hour.',
  UNKNOWN: 'The export didn’t finish. Check your connection and your phone’s free space, then try again.',
};

export function ContentsView({ error, onExport }: ContentsViewProps): ReactNode {
  const { api } = useUserServices();
  const isOnline = useIsOnline();
  // The rows read well without counts, so this query needs no loading or error state.
  const { data: summary } = useQuery({ queryKey: ['exportSummary'], queryFn: () => api.export.getSummary() });
  const { activityCount = 0, postCount = 0 } = summary ?? {};

  const footer = (
    <>
      <ErrorText message={error ? getErrorMessage(error, EXPORT_ERROR_MESSAGES) : null} />
      <Button label="Export" icon={Share} isDisabled={!isOnline} onPress={onExport} />
    </>
  );

  return (
    <ScrollScreen header={<Header title="Export my data" />} footer={footer}>
      <OfflineBanner consequence="Connect to export." />
      <ScreenTitle>{'Your data is\nyours to keep'}</ScreenTitle>
      <Text color="textSecondary">Get all of it in one ZIP file, to store or to take to another app.</Text>
      <RowGroup>
        <ListRow
          icon={Route}
          title={activityCount > 0 ? formatActivityCount(activityCount) : 'Activities'}
          subtitle="Every point, as GPX and JSON"
        />
        <ListRow
          icon={MapPin}
          title={postCount > 0 ? formatPinCount(postCount) : 'Pins'}
          subtitle="With their notes and photos"
        />
        <ListRow icon={MessageCircle} title="Friends and messages" subtitle="Only the messages you sent" />
        <ListRow icon={ShieldCheck} title="Profile and settings" subtitle="With your hidden zones" />
      </RowGroup>
      <SensitiveDataNotice />
    </ScrollScreen>
  );
}
