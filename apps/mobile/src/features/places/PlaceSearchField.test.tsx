import { expect, it } from '@jest/globals';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createMapTestApp, pressMap, renderGlowingMap } from '../../../test/test-map.ts';

function enterSearchText(text: string) {
  return userEvent.type(screen.getByRole('searchbox', { name: 'Search places' }), text);
}

it('moves the map to the chosen place', async () => {
  const app = await createMapTestApp();
  await renderGlowingMap(app);
  await enterSearchText('hyde');

  await userEvent.press(await screen.findByRole('button', { name: /Hyde Park/ }));

  expect(app.platform.map.animatedRegions).toMatchObject([{ lat: 51.5073, lon: -0.1657 }]);
  expect(screen.getByRole('img', { name: 'Hyde Park' })).toBeVisible();
});

it('chooses the first result on the search key', async () => {
  await renderGlowingMap(await createMapTestApp());
  await enterSearchText('park');
  await screen.findByRole('button', { name: /Central Park/ });

  await fireEvent(screen.getByRole('searchbox', { name: 'Search places' }), 'submitEditing');

  expect(await screen.findByRole('heading', { name: 'Hyde Park' })).toBeVisible();
});

it('sends one search for quickly typed text', async () => {
  const app = await createMapTestApp();
  await renderGlowingMap(app);

  await enterSearchText('alex');

  await screen.findByRole('button', { name: /Alexanderplatz/ });
  expect(app.placeSearch.searchedTexts).toEqual(['alex']);
});

it('says that nothing was found', async () => {
  await renderGlowingMap(await createMapTestApp());

  await enterSearchText('xyz');

  expect(await screen.findByText('No places found')).toBeVisible();
});

it('searches again on Retry after "Search unavailable"', async () => {
  const app = await createMapTestApp();
  await renderGlowingMap(app);
  app.placeSearch.setAvailable(false);
  await enterSearchText('alex');
  await screen.findByText('Search unavailable');
  app.placeSearch.setAvailable(true);

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', { name: /Alexanderplatz/ })).toBeVisible();
});

it('closes the results on a map press', async () => {
  const app = await createMapTestApp();
  await renderGlowingMap(app);
  await enterSearchText('alex');
  await screen.findByRole('button', { name: /Alexanderplatz/ });

  await pressMap(app, { lat: 52.53, lon: 13.4 });

  expect(screen.queryByLabelText('Search results')).toBeNull();
});
