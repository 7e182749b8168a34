import { useState } from 'react';
import { useUserServices } from '../../data/services.ts';
import { readStoredValue, tryWriteStoredValue, type StorageKey } from '../../data/stored-values.ts';
import type { GlowFilter } from '../glow/glow-queries.ts';

export type MapSettings = {
  filter: GlowFilter;
  isGlowVisible: boolean;
  arePinsVisible: boolean;
  areOwnTracesVisible: boolean;
};

const DEFAULT_SETTINGS: MapSettings = {
  filter: 'all',
  isGlowVisible: true,
  arePinsVisible: true,
  areOwnTracesVisible: true,
};

const SETTINGS_KEY: StorageKey<Partial<MapSettings>> = { name: 'mapSettings' };

export function useMapSettings(): [MapSettings, (changes: Partial<MapSettings>) => void] {
  const services = useUserServices();
  const [settings, setSettings] = useState(() => ({ ...DEFAULT_SETTINGS, ...readStoredValue(services, SETTINGS_KEY) }));

  function updateSettings(changes: Partial<MapSettings>): void {
    const nextSettings = { ...settings, ...changes };
    setSettings(nextSettings);
    tryWriteStoredValue(services, SETTINGS_KEY, nextSettings);
  }

  return [settings, updateSettings];
}
