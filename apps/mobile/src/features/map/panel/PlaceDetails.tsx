import type { ReactNode } from 'react';
import type { Place } from '../../../data/place-search.ts';
import { Text } from '../../../ui/Text.tsx';
import { LoopsFromHereButton } from '../../loops/LoopsFromHereButton.tsx';
import { formatPlaceArea } from '../../places/place-description.ts';
import { PanelTitle } from './PanelTitle.tsx';

export function PlaceDetails({ place, onClose }: { place: Place; onClose: () => void }): ReactNode {
  return (
    <>
      <PanelTitle title={place.name} onClose={onClose} />
      <Text variant="callout" color="textSecondary" numberOfLines={1}>
        {formatPlaceArea(place)}
      </Text>
      <LoopsFromHereButton start={place} />
    </>
  );
}
