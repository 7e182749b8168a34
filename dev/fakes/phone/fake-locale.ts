import type { DeviceLocale } from '@streetglow/mobile/platform/device-state.ts';

type LocaleSettings = { languageTag: string; timeZone: string; unitSystem: 'metric' | 'imperial' };

export type FakeLocale = DeviceLocale & { updateSettings(changes: Partial<LocaleSettings>): void };

export function createFakeLocale(overrides: Partial<LocaleSettings> = {}): FakeLocale {
  let settings: LocaleSettings = { languageTag: 'en-GB', timeZone: 'UTC', unitSystem: 'metric', ...overrides };
  return {
    getLanguageTag: () => settings.languageTag,
    getTimeZone: () => settings.timeZone,
    getUnitSystem: () => settings.unitSystem,
    updateSettings(changes) {
      settings = { ...settings, ...changes };
    },
  };
}
