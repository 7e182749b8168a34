import {
  MAX_REPORT_DETAILS_CHARACTERS,
  REPORT_REASONS,
  type NewReport,
  type ReportReason,
  type ReportTarget,
} from '@streetglow/api/contracts/reports';
import { countCharacters } from '@streetglow/api/schema';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../data/errors.ts';
import { useUserServices } from '../../data/services.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { useShowToast } from '../../ui/toast.ts';

type ReportSheetProps = ReportTarget & { isVisible: boolean; onClose: () => void };

const TITLES = { post: 'Report pin', message: 'Report message', user: 'Report account' };

const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or a scam',
  harassment: 'Harassment or threats',
  offensive: 'Hateful, violent or sexual',
  privacy: 'Reveals private information',
  other: 'Something else',
};

/** Asks for a reason, then for optional details. */
export function ReportSheet({ targetKind, targetId, isVisible, onClose }: ReportSheetProps): ReactNode {
  const { api } = useUserServices();
  const showToast = useShowToast();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [details, setDetails] = useState('');
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const isTooLong = countCharacters(details) > MAX_REPORT_DETAILS_CHARACTERS;
  const sendReport = useMutation({
    mutationFn: (report: NewReport) => api.reports.create(report),
    onSuccess: () => showToast({ message: 'Report sent. Thank you.' }),
  });

  function closeSheet(): void {
    setReason(null);
    setDetails('');
    setIsConfirmingClose(false);
    sendReport.reset();
    onClose();
  }

  const buttons = (
    <>
      <ErrorText message={sendReport.error && getErrorMessage(sendReport.error)} />
      {reason && (
        <Button
          label="Send report"
          isDisabled={isTooLong}
          isPending={sendReport.isPending}
          onPress={() => sendReport.mutate({ targetKind, targetId, reason, details }, { onSuccess: closeSheet })}
        />
      )}
      {isConfirmingClose && <Button label="Discard report" variant="destructiveSecondary" onPress={closeSheet} />}
    </>
  );
  return (
    <Sheet
      isVisible={isVisible}
      title={isConfirmingClose ? 'Send this report?' : TITLES[targetKind]}
      onClose={details.trim() === '' ? closeSheet : () => setIsConfirmingClose(true)}
      footer={(reason !== null || isConfirmingClose) && buttons}
    >
      {reason ? (
        <>
          <ListRow title={REASON_LABELS[reason]} value="Change" onPress={() => setReason(null)} />
          <TextField
            label="Details (optional)"
            placeholder="What should we know?"
            multiline
            value={details}
            error={isTooLong ? `Use at most ${MAX_REPORT_DETAILS_CHARACTERS} characters.` : null}
            onChangeText={setDetails}
            style={styles.details}
          />
        </>
      ) : (
        <ReasonList onSelect={setReason} />
      )}
    </Sheet>
  );
}

function ReasonList({ onSelect }: { onSelect: (reason: ReportReason) => void }): ReactNode {
  return (
    <>
      <Text color="textSecondary">What’s wrong? They won’t know who reported it.</Text>
      <RowGroup isFlush>
        {REPORT_REASONS.map((reason) => (
          <ListRow key={reason} title={REASON_LABELS[reason]} onPress={() => onSelect(reason)} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  details: { minHeight: 96, maxHeight: 140 },
});
