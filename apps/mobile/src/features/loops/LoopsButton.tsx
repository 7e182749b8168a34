import type { Coordinate } from '@streetglow/core/geometry';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { MapRegion } from '../../platform/map.ts';
import { Button } from '../../ui/Button.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { computeRegionWidthMeters, isInsideRegion } from '../map/map-region.ts';
import { openLoops } from './open-loops.ts';

type LoopsButtonProps = { position: Coordinate | null; region: MapRegion };

/** The centre of a wider view is not a place that the user has chosen. */
const MAX_REGION_WIDTH_METERS = 50_000;
/** In a narrower window, relative to the text size, the label leaves too little room for the Nearby summary. */
const MIN_LABELLED_WINDOW_WIDTH = 375;

/** Starts at the user's position or, when the Map shows somewhere else, at its centre. */
export function LoopsButton({ position, region }: LoopsButtonProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasLabel = width / fontScale >= MIN_LABELLED_WINDOW_WIDTH;
  const isPositionVisible = position !== null && isInsideRegion(position, region);
  const isCenterChosen = !isPositionVisible && computeRegionWidthMeters(region) <= MAX_REGION_WIDTH_METERS;
  const buttonProps = { label: 'Loops', icon: Route, onPress: () => openLoops(isCenterChosen ? region : undefined) };
  if (!hasLabel) return <IconButton {...buttonProps} variant="raised" diameter={48} />;
  return <Button {...buttonProps} variant="secondary" size="medium" />;
}
