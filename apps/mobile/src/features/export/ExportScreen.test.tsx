import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, renderApp, type TestApp } from '../../../test/render-app.tsx';
import { storeTestActivity } from '../../../test/test-activities.ts';
import type { FileStore } from '../../platform/files.ts';

const SUMMARY = { activityCount: 2, postCount: 1, estimatedBytes: 4_000_000 };

let app: TestApp;
let downloadFile: jest.SpiedFunction<FileStore['downloadFile']>;

beforeEach(async () => {
  app = await createTestApp();
  app.fakeApi.setHandler('export.getSummary', () => SUMMARY);
  app.fakeApi.setHandler('export.prepareDownload', () => SUMMARY);
  const { fileStore } = app.platform;
  downloadFile = jest.spyOn(fileStore, 'downloadFile');
  downloadFile.mockImplementation(async (fileName) => fileStore.addFile(fileName, new Uint8Array(1)));
});

async function startExport(): Promise<void> {
  await renderApp(app, '/export');
  await pressButton('Export');
}

it('says how many activities the export holds', async () => {
  await renderApp(app, '/export');

  expect(await screen.findByText('2 activities')).toBeOnTheScreen();
});

it('disables Export while offline', async () => {
  app.platform.connectivity.setOnline(false);
  await renderApp(app, '/export');

  expect(await screen.findByRole('button', { name: 'Export' })).toBeDisabled();
});

it('says when to try again after too many exports', async () => {
  app.fakeApi.setError('export.prepareDownload', 'TOO_MANY_REQUESTS');

  await startExport();

  expect(await screen.findByText(/Try again in an hour/)).toBeOnTheScreen();
});

it('names the file that is ready', async () => {
  await startExport();

  expect(await screen.findByText(/^Save streetglow-2027-01-09\.zip/)).toBeOnTheScreen();
});

it('reports an interrupted download instead of sharing it', async () => {
  downloadFile.mockRejectedValue(new Error('connection reset'));

  await startExport();

  expect(await screen.findByText(/The export didn’t finish/)).toBeOnTheScreen();
  expect(app.platform.shareSheet.sharedFiles).toEqual([]);
});

describe('during the download', () => {
  beforeEach(async () => {
    downloadFile.mockImplementation((_fileName, { onProgress }) => {
      onProgress({ transferredBytes: 1_000_000, totalBytes: null });
      return new Promise(() => undefined);
    });
    await startExport();
    await screen.findByText('1.0 MB so far');
  });

  it('shows the progress against the estimated size', () => {
    expect(screen.getByRole('progressbar', { name: 'Packing your data' })).toHaveAccessibilityValue({ now: 25 });
  });

  it('keeps the screen on', () => {
    expect(app.platform.appLifecycle.isAutoLockPrevented()).toBe(true);
  });

  it.each(['Cancel', 'Back'])('aborts on %s', async (buttonName) => {
    await pressButton(buttonName);

    expect(downloadFile.mock.lastCall?.[1].signal.aborted).toBe(true);
  });
});

describe('after the download', () => {
  it('opens the share sheet once', async () => {
    await startExport();
    await screen.findByRole('button', { name: 'Save or share', busy: false });

    expect(app.platform.shareSheet.sharedFiles).toEqual([
      { uri: 'file:///cache/streetglow-2027-01-09.zip', fileType: 'zip' },
    ]);
  });

  it('says how many items are not included', async () => {
    await renderApp(app, '/export');
    await screen.findByText('2 activities');
    await act(() => storeTestActivity(app, { state: 'finished' }));

    await pressButton('Export');

    expect(await screen.findByText('1 item isn’t included')).toBeOnTheScreen();
  });

  it('can share again after the share sheet failed', async () => {
    jest.spyOn(app.platform.shareSheet, 'shareFile').mockRejectedValueOnce(new Error('no presenter'));
    await startExport();
    await screen.findByText(/Couldn’t open the share sheet/);

    await pressButton('Save or share');

    await waitFor(() => expect(app.platform.shareSheet.sharedFiles).toHaveLength(1));
  });

  it('deletes the archive on Done', async () => {
    await startExport();

    await pressButton('Done');

    expect(app.platform.fileStore.listFiles()).toEqual([]);
  });
});
