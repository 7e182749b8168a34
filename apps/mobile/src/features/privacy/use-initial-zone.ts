import { PRIVACY_ZONE_KINDS, type PrivacyZone, type PrivacyZoneKind } from '@streetglow/core/privacy';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { getAccount } from '../../data/account.ts';
import { useUserServices } from '../../data/services.ts';

type InitialZone = { id: string; kind: PrivacyZoneKind; savedZone: PrivacyZone | null };

/** Resolves the editor's route parameters once: `zoneId` names a saved zone, and `kind` starts a new one. */
export function useInitialZone(): InitialZone {
  const services = useUserServices();
  const parameters = useLocalSearchParams<{ zoneId?: string; kind?: string }>();
  const [initialZone] = useState((): InitialZone => {
    const savedZone = getAccount(services).zones.find((zone) => zone.id === parameters.zoneId);
    if (savedZone) return { id: savedZone.id, kind: savedZone.kind, savedZone };
    const kind = PRIVACY_ZONE_KINDS.find((validKind) => validKind === parameters.kind) ?? 'other';
    return { id: services.platform.createUuid(), kind, savedZone: null };
  });
  return initialZone;
}
