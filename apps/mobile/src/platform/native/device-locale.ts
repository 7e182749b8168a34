import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from '../device-state.ts';

export const deviceLocale: DeviceLocale = {
  getLanguageTag: () => getLocales()[0].languageTag,
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  getUnitSystem() {
    const { measurementSystem } = getLocales()[0];
    // The `uk` system measures road distances in miles.
    return measurementSystem === 'us' || measurementSystem === 'uk' ? 'imperial' : 'metric';
  },
};
