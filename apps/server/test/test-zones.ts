import { randomUUID } from 'node:crypto';
import type { PrivacyZone } from '@streetglow/core/privacy';
import { TEST_ORIGIN } from './test-activities.ts';

type ZoneEdit = PrivacyZone & { editedAt: number };

/** Builds the input of `savePrivacyZone` for a 400 m home zone at `TEST_ORIGIN`. */
export function buildZoneEdit(overrides: Partial<ZoneEdit> = {}): ZoneEdit {
  return { id: randomUUID(), kind: 'home', ...TEST_ORIGIN, radiusMeters: 400, editedAt: 1, ...overrides };
}
