import type { Coordinate } from '@streetglow/core/geometry';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUnitSystem } from '../../data/account.ts';
import type { Place } from '../../data/place-search.ts';
import { Button } from '../../ui/Button.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { formatPlaceArea, formatPlaceDistance } from './place-description.ts';
import type { PlaceSearchState } from './use-place-search.ts';

type PlaceResultsProps = {
  search: PlaceSearchState;
  center: Coordinate | null;
  unavailableHint: string;
  onSelect: (place: Place) => void;
};

export function PlaceResults({ search, center, unavailableHint, onSelect }: PlaceResultsProps): ReactNode {
  const unitSystem = useUnitSystem();
  if (search.isError) {
    const retryButton = <Button label="Retry" variant="secondary" size="small" onPress={search.retry} />;
    return (
      <RowGroup role="alert">
        <ListRow icon={CloudOff} title="Search unavailable" subtitle={unavailableHint} actions={retryButton} />
      </RowGroup>
    );
  }
  if (search.places?.length) {
    return (
      <RowGroup>
        {search.places.map((place) => (
          <ListRow
            key={`${place.name}:${place.lat}:${place.lon}`}
            icon={MapPin}
            title={place.name}
            subtitle={formatPlaceArea(place)}
            value={formatPlaceDistance(place, center, unitSystem)}
            numberOfLines={2}
            hasChevron={false}
            onPress={() => onSelect(place)}
          />
        ))}
        <Text variant="footnote" color="textSecondary" style={styles.attribution}>
          © OpenStreetMap · GeoNames
        </Text>
      </RowGroup>
    );
  }
  if (search.isSearching) {
    return (
      <LoadingState label="Searching" style={styles.loading}>
        <Skeleton width="60%" height={16} />
        <Skeleton width="35%" height={12} />
      </LoadingState>
    );
  }
  return (
    <RowGroup role="status">
      <ListRow icon={SearchX} title="No places found" subtitle="Check the spelling, or try the nearest town." />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  attribution: { paddingVertical: spacing.sm },
  loading: { gap: spacing.sm, padding: spacing.lg },
});
