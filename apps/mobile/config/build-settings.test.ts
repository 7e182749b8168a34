import { expect, it } from 'vitest';
import { readBuildSettings } from './build-settings.ts';

it.each([{ NODE_ENV: 'production' }, { EAS_BUILD_PROFILE: 'production' }, { EAS_BUILD_PROFILE: 'preview' }])(
  'rejects the release build %o without a server address',
  (environment) => {
    expect(() => readBuildSettings(environment)).toThrow('EXPO_PUBLIC_API_URL must be');
  },
);

it.each(['http://api.example.com', 'api.example.com', 'https://'])('rejects %s in a release build', (apiUrl) => {
  expect(() => readBuildSettings({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
    `received "${apiUrl}"`,
  );
});

it('accepts a release build with an HTTPS address', () => {
  const settings = readBuildSettings({
    NODE_ENV: 'production',
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
    APPLICATION_ID: 'com.example.running',
  });

  expect(settings.applicationId).toBe('com.example.running');
});

it('requires no setting for a development build', () => {
  expect(readBuildSettings({ EAS_BUILD_PROFILE: 'development' })).toEqual({ applicationId: 'app.streetglow' });
});

it('treats an empty Google Maps key as unset', () => {
  expect(readBuildSettings({ GOOGLE_MAPS_API_KEY: '' }).googleMapsApiKey).toBeUndefined();
});
