import { expect, it } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { createTestApp, renderApp } from '../../../test/render-app.tsx';

it.each([
  { description: 'on aloud', isVoiceEnabled: false, expectedTexts: ['Voice updates on.'] },
  { description: 'off silently', isVoiceEnabled: true, expectedTexts: [] },
])('turns voice $description', async ({ isVoiceEnabled, expectedTexts }) => {
  const app = await createTestApp({ account: { settings: { isVoiceEnabled } } });
  await renderApp(app, '/record');
  await userEvent.press(await screen.findByRole('switch', { name: 'Voice', checked: isVoiceEnabled }));
  await screen.findByRole('switch', { name: 'Voice', checked: !isVoiceEnabled });
  expect(app.platform.speech.spokenTexts).toEqual(expectedTexts);
});
