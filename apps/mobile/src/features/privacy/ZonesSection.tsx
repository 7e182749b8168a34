import { MAX_PRIVACY_ZONE_COUNT } from '@streetglow/api/contracts/account';
import { PRIVACY_ZONE_KINDS, type PrivacyZone, type PrivacyZoneKind } from '@streetglow/core/privacy';
import { joinMeasurement } from '@streetglow/core/units';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount, useUnitSystem } from '../../data/account.ts';
import { useServices } from '../../data/services.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { Section } from '../../ui/Section.tsx';
import { Touchable } from '../../ui/Touchable.tsx';
import { fitRegionToCircle } from '../map/map-region.ts';
import { createZoneCircle, createZoneMarker, ZONE_ICONS } from '../map/zone-overlays.tsx';
import { formatHiddenRadius, ZONE_LABELS } from './privacy-labels.ts';

/** Home and work are offered once each. */
function listAddableKinds(zones: readonly PrivacyZone[]): PrivacyZoneKind[] {
  if (zones.length >= MAX_PRIVACY_ZONE_COUNT) return [];
  const missingKinds = (['home', 'work'] as const).filter((kind) => !zones.some((zone) => zone.kind === kind));
  return [...missingKinds, 'other'];
}

function openZone({ id }: PrivacyZone): void {
  router.navigate({ pathname: '/privacy-zone', params: { zoneId: id } });
}

export function ZonesSection(): ReactNode {
  const account = useAccount();
  const zones = PRIVACY_ZONE_KINDS.flatMap((kind) => account.zones.filter((zone) => zone.kind === kind));
  const [firstZone] = zones;
  return (
    <Section
      title="Hidden zones"
      footnote="We hide a little more than the distance you choose, and off-centre, so the gap doesn’t point to your door."
    >
      <Card hasPadding={false}>
        {firstZone && <ZoneMap zone={firstZone} />}
        <RowGroup>
          {zones.map((zone) => (
            <ZoneRow key={zone.id} zone={zone} />
          ))}
          {listAddableKinds(zones).map((kind) => (
            <AddZoneRow key={kind} kind={kind} />
          ))}
        </RowGroup>
      </Card>
    </Section>
  );
}

function ZoneMap({ zone }: { zone: PrivacyZone }): ReactNode {
  const { MapView } = useServices().platform;
  // The map reads `initialRegion` once, so the key remounts it after an edit.
  return (
    <Touchable aria-hidden tabIndex={-1} onPress={() => openZone(zone)} style={styles.map}>
      <MapView
        key={`${zone.lat},${zone.lon},${zone.radiusMeters}`}
        initialRegion={fitRegionToCircle(zone, zone.radiusMeters)}
        isInteractive={false}
        circles={[createZoneCircle(zone)]}
        polylines={[]}
        markers={[createZoneMarker(zone)]}
      />
    </Touchable>
  );
}

function ZoneRow({ zone }: { zone: PrivacyZone }): ReactNode {
  const radius = formatHiddenRadius(zone.radiusMeters, useUnitSystem());
  return (
    <ListRow
      icon={ZONE_ICONS[zone.kind]}
      title={ZONE_LABELS[zone.kind]}
      subtitle={`At least ${joinMeasurement(radius)} hidden`}
      onPress={() => openZone(zone)}
    />
  );
}

function AddZoneRow({ kind }: { kind: PrivacyZoneKind }): ReactNode {
  const addButton = (
    <Button
      label="Add"
      accessibilityLabel={`Add ${kind} zone`}
      variant="secondary"
      size="small"
      onPress={() => router.navigate({ pathname: '/privacy-zone', params: { kind } })}
    />
  );
  return <ListRow icon={ZONE_ICONS[kind]} title={ZONE_LABELS[kind]} actions={addButton} />;
}

const styles = StyleSheet.create({ map: { height: 140, pointerEvents: 'box-only' } });
