import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import type { ImportResult, ImportSummary } from '@streetglow/api/contracts/imports';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { layOutList } from '../../../test/lay-out-list.ts';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, renderApp, type TestApp } from '../../../test/render-app.tsx';
import { storeTestActivity } from '../../../test/test-activities.ts';

const IMPORT_ID = '00000000-0000-4000-8000-000000000052';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
  app.fakeApi.setHandler('imports.getLatestImport', () => ({ latestImport: null }));
  app.fakeApi.setHandler('activities.listChanges', () => ({
    activities: [],
    deletedActivityIds: [],
    lastChangeNumber: 0,
    hasMore: false,
  }));
});

function setLatestImport(overrides: Partial<ImportSummary> = {}): void {
  const resultCounts = { imported: 2, duplicate: 1, skipped: 1, failed: 1 };
  const summary = { id: IMPORT_ID, traceVisibility: 'only_me', isFinished: true, fileCount: 5, resultCounts };
  app.fakeApi.setHandler('imports.getLatestImport', () => ({ latestImport: { ...summary, ...overrides } }));
}

async function chooseArchive(sizeBytes = 4_000_000): Promise<void> {
  const uri = app.platform.fileStore.addFile('export.zip', new Uint8Array(1));
  app.platform.documentPicker.setNextDocuments([{ uri, fileName: 'export.zip', sizeBytes }]);
  await pressButton('Choose files');
}

async function waitForResults(): Promise<void> {
  await waitFor(() => {
    expect(screen.getByLabelText('Import results')).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
}

describe('before an import', () => {
  it('explains how to get a Strava export', async () => {
    await renderApp(app, '/import');

    expect(await screen.findByText('Request your archive')).toBeOnTheScreen();
  });

  it('links to the Strava account page', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp(app, '/import');

    await pressButton(/Sign in at strava.com/);

    expect(openUrl).toHaveBeenLastCalledWith('https://www.strava.com/account');
  });

  it('disables the picker while offline', async () => {
    app.platform.connectivity.setOnline(false);
    await renderApp(app, '/import');

    expect(await screen.findByRole('button', { name: 'Choose files' })).toBeDisabled();
  });

  it('reports a picker failure', async () => {
    jest.spyOn(app.platform.documentPicker, 'pickDocuments').mockRejectedValue(new Error('disk full'));
    await renderApp(app, '/import');

    await pressButton('Choose files');

    expect(await screen.findByText(/Couldn’t open those files/)).toBeOnTheScreen();
  });

  it('names the limit for a file above it', async () => {
    await renderApp(app, '/import');

    await chooseArchive(10_000_000_001);

    expect(await screen.findByText(/The limit is 10 GB/)).toBeOnTheScreen();
  });
});

describe('during the upload', () => {
  beforeEach(async () => {
    jest.spyOn(app.platform.fileStore, 'uploadFile').mockImplementation((_uri, { onProgress }) => {
      onProgress({ transferredBytes: 1_000_000, totalBytes: 4_000_000 });
      return new Promise(() => undefined);
    });
    await renderApp(app, '/account');
    await pressButton('Import activities');
    await chooseArchive();
  });

  it('shows the progress after leaving and returning', async () => {
    await pressButton('Back');
    await pressButton('Import activities');

    expect(await screen.findByRole('progressbar', { name: 'Uploading' })).toHaveAccessibilityValue({ now: 25 });
  });

  it('returns to the guide on Cancel', async () => {
    await pressButton('Cancel upload');

    expect(await screen.findByRole('button', { name: 'Choose files' })).toBeOnTheScreen();
  });
});

describe('during processing', () => {
  beforeEach(async () => {
    setLatestImport({ isFinished: false, fileCount: 20 });
    app.fakeApi.setHandler('imports.listResults', () => ({ results: [], nextOffset: null }));
    await renderApp(app, '/import');
  });

  it('shows the share of files that have a result', async () => {
    const progressBar = await screen.findByRole('progressbar', { name: 'Adding your activities' });

    expect(progressBar).toHaveAccessibilityValue({ now: 25 });
  });

  it('changes to the results by itself', async () => {
    await screen.findByText('5 of 20 files');

    setLatestImport();

    await waitForResults();
    expect(screen.getByRole('heading', { name: '2 activities added' })).toBeOnTheScreen();
  });

  it('stops after a confirmation', async () => {
    app.fakeApi.setHandler('imports.stopImport', () => setLatestImport());

    await pressButton('Stop import');
    await pressButton('Stop');

    await waitForResults();
    expect(screen.getByRole('heading', { name: '2 activities added' })).toBeOnTheScreen();
  });
});

describe('after an import', () => {
  async function renderResult(overrides: Partial<ImportResult> = {}): Promise<void> {
    const result = { id: '1', fileName: 'run.gpx', status: 'imported', message: null, activityId: null, ...overrides };
    app.fakeApi.setHandler('imports.listResults', () => ({ results: [result], nextOffset: null }));
    setLatestImport();
    await renderApp(app, '/import');
    await waitForResults();
    await layOutList('Import results');
  }

  it.each<[Partial<ImportResult>, string]>([
    [{ status: 'failed', message: 'This file has no timestamps.' }, 'This file has no timestamps.'],
    [{ status: 'duplicate' }, 'Already in your history'],
  ])('explains the result %j', async (result, expectedText) => {
    await renderResult(result);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('lists an added activity by its title', async () => {
    await renderResult({ activityId: storeTestActivity(app, { title: 'Harbour tempo' }).activity.id });

    expect(await screen.findByRole('button', { name: /Harbour tempo/ })).toBeOnTheScreen();
  });

  it('changes the visibility of the whole import', async () => {
    app.fakeApi.setHandler('imports.setVisibility', setLatestImport);
    await renderResult();

    await pressButton(/Visibility/);
    await userEvent.press(await screen.findByRole('radio', { name: /^Friends/ }));

    await waitFor(() => expect(screen.getByRole('button', { name: /Visibility/ })).toHaveTextContent(/Friends/));
  });

  it('reports a failed change of visibility', async () => {
    app.fakeApi.setError('imports.setVisibility', 'SERVICE_UNAVAILABLE');
    await renderResult();

    await pressButton(/Visibility/);
    await userEvent.press(await screen.findByRole('radio', { name: /^Friends/ }));

    expect(await screen.findByText(/having trouble right now/)).toBeOnTheScreen();
  });

  it('returns from the guide to the last results', async () => {
    await renderResult();

    await pressButton('Import more');
    await pressButton('Your last import');

    await waitForResults();
    expect(screen.getByRole('heading', { name: '2 activities added' })).toBeOnTheScreen();
  });
});
