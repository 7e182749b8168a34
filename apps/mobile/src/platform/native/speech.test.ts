import { beforeEach, expect, it, jest } from '@jest/globals';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { speak } from 'expo-speech';
import { flushPromises } from '../../../test/native/flush-promises.ts';
import { androidSpeech, createIosSpeech } from './speech.ts';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock('expo-speech');

beforeEach(() => {
  jest.clearAllMocks();
});

async function speakOnIos(...texts: string[]) {
  const speech = createIosSpeech();
  for (const text of texts) speech.speakText(text);
  await flushPromises();
}

function getSpokenTexts() {
  return jest.mocked(speak).mock.calls.map(([text]) => text);
}

it('speaks on iOS in a session that ducks music and works when locked or muted', async () => {
  await speakOnIos('1 kilometre');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
});

it('deactivates the iOS session when the utterance ends', async () => {
  await speakOnIos('1 kilometre');
  const [, options] = jest.mocked(speak).mock.lastCall!;

  options?.onDone?.();
  await flushPromises();

  expect(jest.mocked(setIsAudioActiveAsync).mock.calls).toEqual([[true], [false]]);
});

it('delays an iOS utterance until the previous one ends', async () => {
  await speakOnIos('1 kilometre', 'Off route');

  expect(getSpokenTexts()).toEqual(['1 kilometre']);
});

it('speaks the next iOS utterance after a failed session activation', async () => {
  jest.spyOn(console, 'warn').mockReturnValue();
  jest.mocked(setIsAudioActiveAsync).mockRejectedValueOnce(new Error('A call is active'));

  await speakOnIos('1 kilometre', '2 kilometres');

  expect(getSpokenTexts()).toEqual(['2 kilometres']);
});

it('speaks English on Android', () => {
  androidSpeech.speakText('1 kilometre');

  expect(speak).toHaveBeenCalledWith('1 kilometre', { language: 'en' });
});
