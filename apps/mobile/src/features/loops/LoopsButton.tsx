import type { Coordinate } from '@streetglow/core/geometry';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import type { MapRegion } from '../../platform/map.ts';
import { Button } from '../../ui/Button.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { useIsSmallScreen } from '../../ui/use-is-small-screen.ts';
import { computeRegionWidthMeters, isInsideRegion } from '../map/map-region.ts';
import { openLoops } from './open-loops.ts';

type LoopsButtonProps = { position: Coordinate | null; region: MapRegion };

/** The centre of a wider view is not a place that the user has chosen. */
const MAX_REGION_WIDTH_METERS = 50_000;

/** Starts at the user's position or, when the Map shows somewhere else, at its centre. */
export function LoopsButton({ position, region }: LoopsButtonProps): ReactNode {
  const isSmallScreen = useIsSmallScreen();
  const isPositionVisible = position !== null && isInsideRegion(position, region);
  const isCenterChosen = !isPositionVisible && computeRegionWidthMeters(region) <= MAX_REGION_WIDTH_METERS;
  const buttonProps = { label: 'Loops', icon: Route, onPress: () => openLoops(isCenterChosen ? region : undefined) };
  if (isSmallScreen) return <IconButton {...buttonProps} variant="raised" diameter={48} />;
  return <Button {...buttonProps} variant="secondary" size="medium" />;
}
