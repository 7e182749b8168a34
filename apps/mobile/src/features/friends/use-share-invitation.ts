import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../data/account.ts';
import { useUserServices } from '../../data/services.ts';
import { useShowToast } from '../../ui/toast.ts';

/** The returned callback opens the system share sheet with the user's handle. */
export function useShareInvitation(): () => void {
  const { shareSheet } = useUserServices().platform;
  const { handle } = useAccount();
  const showToast = useShowToast();
  const { mutate } = useMutation({
    mutationFn: () => shareSheet.shareText(`Run with me on Streetglow. Search for @${handle} in Friends.`),
    onError: () => showToast({ message: 'Couldn’t open sharing. Try again.', tone: 'danger' }),
  });
  return () => mutate();
}
