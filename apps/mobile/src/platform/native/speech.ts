import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as ExpoSpeech from 'expo-speech';
import type { Speech } from '../feedback.ts';

// The spoken text is English whatever the device language is.
const LANGUAGE = 'en';

function speakUtterance(text: string): Promise<void> {
  return new Promise((resolve, reject) => {
    ExpoSpeech.speak(text, {
      language: LANGUAGE,
      onDone: () => resolve(),
      onStopped: () => resolve(),
      onError: reject,
    });
  });
}

/** Other audio stays ducked for as long as the session is active, so each utterance activates its own. */
async function speakInAudioSession(text: string): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'duckOthers' });
  await setIsAudioActiveAsync(true);
  try {
    await speakUtterance(text);
  } finally {
    await setIsAudioActiveAsync(false);
  }
}

export function createIosSpeech(): Speech {
  let queue = Promise.resolve();
  return {
    speakText(text) {
      queue = queue
        .then(() => speakInAudioSession(text))
        .catch((error: unknown) => console.warn('Speaking an utterance failed', error));
    },
  };
}

/**
 * Android's engine queues utterances itself and does not duck other audio. `setAudioModeAsync` would not change that,
 * and it switches the speakerphone on.
 */
export const androidSpeech: Speech = {
  speakText: (text) => ExpoSpeech.speak(text, { language: LANGUAGE }),
};
