import { useMutation } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useSettingsAction } from '../../data/device-hooks.ts';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Text } from '../../ui/Text.tsx';
import { StepLayout, type StepContentProps, type StepProps } from './StepLayout.tsx';

export type PermissionWarning = { title: string; message: string };

type PermissionStepProps = StepProps &
  StepContentProps & {
    description: string;
    /** Names the option to choose in the system prompt. */
    promptAdvice?: string;
    /** What the current permission status prevents, or null when nothing is missing. It is shown after the request. */
    warning: PermissionWarning | null;
    /** Shows the system prompts, and resolves to true when the user grants all of them. */
    requestAccess: () => Promise<boolean>;
  };

export function PermissionStep({
  description,
  promptAdvice,
  warning,
  requestAccess,
  onComplete,
  artworkOverlay,
  ...contentProps
}: PermissionStepProps): ReactNode {
  const settingsAction = useSettingsAction();
  const request = useMutation({ mutationFn: requestAccess });
  const hasRequested = request.isSuccess || request.isError;
  const visibleWarning = hasRequested ? warning : null;

  function startRequest(): void {
    request.mutate(undefined, {
      onSuccess(isGranted) {
        if (isGranted) onComplete();
      },
    });
  }

  // Apple's guidelines require a neutral label on the button that precedes a system prompt.
  const footer = visibleWarning ? (
    <>
      <Button {...settingsAction} />
      <Button label="Continue anyway" variant="secondary" onPress={onComplete} />
    </>
  ) : (
    <Button label="Continue" isPending={request.isPending} onPress={hasRequested ? onComplete : startRequest} />
  );
  return (
    <StepLayout {...contentProps} artworkOverlay={!visibleWarning && artworkOverlay} footer={footer}>
      {visibleWarning ? (
        <Notice icon={TriangleAlert} tone="warning" {...visibleWarning} />
      ) : (
        <>
          <Text color="textSecondary">{description}</Text>
          {promptAdvice ? <Text variant="bodyStrong">{promptAdvice}</Text> : null}
        </>
      )}
    </StepLayout>
  );
}
