import { expect, it, jest } from '@jest/globals';
import type { PrivacyZone } from '@streetglow/core/privacy';
import { act, screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../../test/press-button.ts';
import { createTestApp, renderApp } from '../../../test/render-app.tsx';
import { getAccount } from '../../data/account.ts';

const POSITION = { lat: 51.34, lon: 12.37 };
const HOME_ZONE: PrivacyZone = {
  id: '00000000-0000-4000-8000-0000000000a1',
  kind: 'home',
  lat: 51.3,
  lon: 12.3,
  radiusMeters: 600,
};

async function renderNewZone() {
  const app = await createTestApp();
  await renderApp(app, '/privacy-zone?kind=work');
  return app;
}

async function renderSavedZone() {
  const app = await createTestApp({ account: { zones: [HOME_ZONE] } });
  await renderApp(app, `/privacy-zone?zoneId=${HOME_ZONE.id}`);
  return app;
}

it('saves a long-pressed position with a radius of 400 m', async () => {
  const app = await renderNewZone();

  await act(() => app.platform.map.getProps().onLongPress?.(POSITION));
  await pressButton('Save zone');

  expect(getAccount(app).zones).toMatchObject([{ kind: 'work', ...POSITION, radiusMeters: 400 }]);
});

it('saves a searched place', async () => {
  const app = await renderNewZone();
  await userEvent.paste(screen.getByRole('searchbox', { name: 'Search places' }), 'Alexander');

  await pressButton(/Alexanderplatz/);
  await pressButton('Save zone');

  expect(getAccount(app).zones).toMatchObject([{ lat: 52.52, lon: 13.404 }]);
});

it('saves the map centre without a long-press', async () => {
  const app = await renderNewZone();
  await act(() => app.platform.map.getProps().onRegionChange?.({ ...POSITION, latDelta: 0.01, lonDelta: 0.01 }));

  await pressButton('Use map centre');
  await pressButton('Save zone');

  expect(getAccount(app).zones).toMatchObject([POSITION]);
});

it('offers the system settings when the location permission is refused', async () => {
  const { platform } = await renderNewZone();
  platform.permissions.setStatus('location', 'denied');

  await pressButton('Use my location');
  await pressButton('Open Settings');

  expect(platform.permissions.getSettingsOpenCount()).toBe(1);
});

it('moves a saved zone and keeps its id and radius', async () => {
  const app = await renderSavedZone();

  await act(() => app.platform.map.getProps().onLongPress?.(POSITION));
  await pressButton('Save zone');

  expect(getAccount(app).zones).toEqual([{ ...HOME_ZONE, ...POSITION }]);
});

it.each([
  { buttonName: 'Remove', expectedZones: [] },
  { buttonName: 'Cancel', expectedZones: [HOME_ZONE] },
])('obeys $buttonName in the removal dialog', async ({ buttonName, expectedZones }) => {
  const app = await renderSavedZone();
  await pressButton('Remove zone');

  await pressButton(buttonName);

  expect(getAccount(app).zones).toEqual(expectedZones);
});

it('stays open when a full disk prevents saving', async () => {
  const { platform } = await renderSavedZone();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  platform.database.setReadOnly(true);

  await pressButton('Save zone');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t store this change/);
  expect(screen.getByRole('heading', { name: 'Home zone' })).toBeOnTheScreen();
});

it('asks before Back discards a placed zone', async () => {
  const app = await renderNewZone();
  await act(() => app.platform.map.getProps().onLongPress?.(POSITION));

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Discard this zone?' })).toBeOnTheScreen();
});

it('closes an unchanged zone without asking', async () => {
  await renderSavedZone();

  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});
