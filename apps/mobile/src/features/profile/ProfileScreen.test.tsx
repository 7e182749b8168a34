import { beforeEach, describe, expect, it } from '@jest/globals';
import { encodePolyline } from '@streetglow/core/polyline';
import { fireEvent, screen } from '@testing-library/react-native';
import { layOutList } from '../../../test/lay-out-list.ts';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, renderApp, type TestApp } from '../../../test/render-app.tsx';
import { buildProfile, OTHER_USER_ID } from '../../../test/test-social.ts';
import { followedRouteAtom } from '../route-following/followed-route.ts';

const PATH = `/user/${OTHER_USER_ID}`;
const LINE = [
  { lat: 51.33, lon: 12.36 },
  { lat: 51.34, lon: 12.38 },
];
const TRACE = {
  activityId: '00000000-0000-4000-8000-0000000000cc',
  type: 'run',
  title: null,
  day: '2027-01-08',
  encodedLines: [encodePolyline(LINE)],
  visibleMeters: 1800,
};

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
  app.fakeApi.setHandler('profiles.getProfile', () => buildProfile({ relationship: 'none' }));
});

describe("a friend's shared trace", () => {
  beforeEach(async () => {
    app.fakeApi.setHandler('profiles.getProfile', () => buildProfile());
    app.fakeApi.setHandler('profiles.listTraces', () => ({ traces: [TRACE], nextCursor: null }));
    await renderApp(app, PATH);
    await layOutList('Shared routes');
    await pressButton('Run, 1.8 km, Yesterday');
    await screen.findByRole('heading', { name: 'Run' });
  });

  it('opens on a map', () => {
    expect(app.platform.map.getProps().polylines.at(-1)).toMatchObject({ coordinates: LINE });
  });

  it('can be followed', async () => {
    await pressButton('Follow this route');

    expect(app.store.get(followedRouteAtom)?.line).toEqual(LINE);
  });
});

it("explains that a stranger's routes are for friends", async () => {
  await renderApp(app, PATH);

  expect(await screen.findByText('For friends only')).toBeOnTheScreen();
});

describe('a report with details', () => {
  beforeEach(async () => {
    await renderApp(app, PATH);
    for (const name of ['More options', 'Report', 'Something else']) await pressButton(name);
    await fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'Uses my photo');
  });

  it('is sent with its reason', async () => {
    app.fakeApi.setHandler('reports.create', () => undefined);

    await pressButton('Send report');
    await screen.findByText('Report sent. Thank you.');

    expect(app.fakeApi.getInputs('reports.create')).toEqual([
      { targetKind: 'user', targetId: OTHER_USER_ID, reason: 'other', details: 'Uses my photo' },
    ]);
  });

  it('keeps the details when sending fails', async () => {
    app.fakeApi.setError('reports.create', 'TOO_MANY_REQUESTS');

    await pressButton('Send report');
    await screen.findByText(/^Too many attempts/);

    expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('Uses my photo');
  });

  it('asks before it is discarded', async () => {
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Discard report' })).toBeOnTheScreen();
  });
});
