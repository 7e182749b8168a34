import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useUserServices } from '../../data/services.ts';
import { Button } from '../../ui/Button.tsx';
import { formatDate, formatDay, getDateContext } from '../../ui/date-format.ts';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { ReportSheet } from '../reports/ReportSheet.tsx';
import type { MessageItem } from './message-items.ts';

type MessageDetailsSheetProps = { item: MessageItem; isVisible: boolean; onClose: () => void };

/** The time of a message, its text for copying, and Report. It must stay mounted after `onClose`. */
export function MessageDetailsSheet({ item, isVisible, onClose }: MessageDetailsSheetProps): ReactNode {
  const dateContext = getDateContext(useUserServices().platform);
  // iOS cannot present the report sheet until this one is hidden.
  const [reportState, setReportState] = useState<'hidden' | 'requested' | 'visible'>('hidden');

  function requestReport(): void {
    setReportState('requested');
    onClose();
  }

  const reportButton = <Button label="Report message" icon={Flag} variant="secondary" onPress={requestReport} />;
  return (
    <>
      <Sheet
        isVisible={isVisible}
        title={`${formatDay(item.sentAt, dateContext)}, ${formatDate(item.sentAt, 'time', dateContext)}`}
        footer={item.state === 'received' && reportButton}
        onClose={onClose}
        onHidden={() => setReportState(reportState === 'requested' ? 'visible' : 'hidden')}
      >
        <Text selectable>{item.body}</Text>
      </Sheet>
      <ReportSheet
        targetKind="message"
        targetId={item.id}
        isVisible={reportState === 'visible'}
        onClose={() => setReportState('hidden')}
      />
    </>
  );
}
