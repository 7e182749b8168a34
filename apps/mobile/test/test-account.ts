import type { Account, Settings } from '@streetglow/api/contracts/account';
import { userServicesAtom, type Services } from '../src/data/services.ts';
import { beginSession } from '../src/data/session.ts';

export const TEST_API_URL = 'https://api.streetglow.test';
export const TEST_TOKENS = { sessionToken: 'session-token', refreshToken: 'refresh-token' };

export type TestAccountOverrides = Partial<Omit<Account, 'settings'>> & { settings?: Partial<Settings> };

export function buildTestAccount({ settings, ...overrides }: TestAccountOverrides = {}): Account {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'sam@example.com',
    handle: 'samruns',
    displayName: 'Sam Vidal',
    avatarKey: null,
    createdAt: Date.parse('2026-10-01T00:00:00Z'),
    settings: {
      hideEnds: true,
      endTrimMeters: 400,
      defaultPostVisibility: 'friends',
      unitSystem: null,
      isVoiceEnabled: false,
      hasCompletedOnboarding: true,
      ...settings,
    },
    zones: [],
    offsetSecret: 'ab'.repeat(32),
    lastEditedAt: 0,
    ...overrides,
  };
}

export async function signInTestAccount(services: Services, account = buildTestAccount()) {
  await beginSession(services, { tokens: TEST_TOKENS, account });
  return services.store.get(userServicesAtom)!;
}
