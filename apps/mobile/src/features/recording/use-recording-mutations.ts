import type { ActivityType } from '@streetglow/core/activity';
import { SECOND_MS } from '@streetglow/core/clock';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { requestPermission } from '../../data/device-hooks.ts';
import { logBackgroundError } from '../../data/errors.ts';
import { useUserServices } from '../../data/services.ts';
import { useShowToast } from '../../ui/toast.ts';
import { deleteActivityPosts } from '../posts/activity-posts.ts';
import { finishRecording } from './finish-recording.ts';
import { discardRecording, startRecording } from './recording-actions.ts';

export const COUNTDOWN_MS = 3 * SECOND_MS;

function useErrorToast(message: string): (error: unknown) => void {
  const showToast = useShowToast();
  return (error) => {
    logBackgroundError(error);
    showToast({ message, tone: 'danger' });
  };
}

export function useStartRecording(): UseMutationResult<void, unknown, ActivityType> {
  const services = useUserServices();
  const { haptics, permissions } = services.platform;
  return useMutation({
    async mutationFn(type) {
      haptics.triggerHaptic('impact');
      // Android counts steps only from the moment that the permission is granted.
      if ((await permissions.getStatus('motion')) === 'undetermined') await requestPermission(services, 'motion');
      await startRecording(services, type, COUNTDOWN_MS);
    },
    onError: useErrorToast('Couldn’t start. Check that location is on and try again.'),
  });
}

export function useFinishRecording(activityId: string): UseMutationResult<void, unknown, void> {
  const services = useUserServices();
  return useMutation({
    async mutationFn() {
      services.platform.haptics.triggerHaptic('success');
      await finishRecording(services);
    },
    onSuccess: () => router.push(`/activity/${activityId}`),
    onError: useErrorToast('Couldn’t finish. Free up some storage and try again.'),
  });
}

export function useDiscardRecording(
  activityId: string,
): UseMutationResult<void, unknown, { shouldDeletePosts: boolean }> {
  const services = useUserServices();
  return useMutation({
    async mutationFn({ shouldDeletePosts }) {
      if (shouldDeletePosts) deleteActivityPosts(services, activityId);
      await discardRecording(services);
    },
    onError: useErrorToast('Couldn’t discard. Free up some storage and try again.'),
  });
}
