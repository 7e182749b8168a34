import { SECOND_MS } from '@streetglow/core/clock';
import { formatDuration } from '@streetglow/core/units';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../data/services.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Text } from '../../ui/Text.tsx';
import { getSendCodeErrorMessage, useSendCode } from './use-send-code.ts';

type ResendCodeButtonProps = { email: string; onSent: () => void };

/** The server allows five sends an hour, so the previous e-mail gets time to arrive. */
const RESEND_DELAY_MS = 30 * SECOND_MS;

export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps): ReactNode {
  const { clock } = useServices().platform;
  const sendCode = useSendCode();
  const [sentAt, setSentAt] = useState(clock.getTimeMs);
  const [nowMs, setNowMs] = useState(sentAt);
  const remainingMs = RESEND_DELAY_MS - Math.max(0, nowMs - sentAt);
  const isWaiting = remainingMs > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => setNowMs(clock.getTimeMs()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isWaiting, clock]);

  function handleSent(): void {
    setSentAt(clock.getTimeMs());
    onSent();
  }

  if (isWaiting) {
    return (
      <Text variant="callout" color="textSecondary">
        No e-mail? Check your spam, or ask for a new code in{' '}
        <Text variant="callout" style={styles.countdown}>
          {formatDuration(Math.ceil(remainingMs / SECOND_MS))}
        </Text>
        .
      </Text>
    );
  }
  return (
    <>
      <Button
        label="Send a new code"
        variant="secondary"
        size="small"
        isPending={sendCode.isPending}
        onPress={() => sendCode.mutate(email, { onSuccess: handleSent })}
        style={styles.button}
      />
      <ErrorText message={sendCode.error && getSendCodeErrorMessage(sendCode.error)} />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { fontVariant: ['tabular-nums'] },
  button: { alignSelf: 'flex-start' },
});
