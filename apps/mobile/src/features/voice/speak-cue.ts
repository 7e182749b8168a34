import { getAccount } from '../../data/account.ts';
import type { UserServices } from '../../data/services.ts';

/** Queues `text` if the user has turned voice on, and returns at once. */
export function speakCue(services: UserServices, text: string): void {
  if (getAccount(services).settings.isVoiceEnabled) services.platform.speech.speakText(text);
}
