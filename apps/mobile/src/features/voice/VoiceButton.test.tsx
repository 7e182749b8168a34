import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, renderApp } from '../../../test/render-app.tsx';
import { getAccount } from '../../data/account.ts';
import { startRecording } from '../recording/recording-actions.ts';

it('turns voice on during a recording', async () => {
  const app = await createTestApp();
  await startRecording(app, 'run');
  await renderApp(app, '/record');
  await pressButton('Turn voice on');
  await screen.findByRole('button', { name: 'Turn voice off' });
  expect(getAccount(app).settings.isVoiceEnabled).toBe(true);
});
