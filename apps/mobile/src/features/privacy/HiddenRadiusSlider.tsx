import { MAX_HIDDEN_RADIUS_METERS, MIN_HIDDEN_RADIUS_METERS } from '@streetglow/core/privacy';
import type { ReactNode } from 'react';
import { useUnitSystem } from '../../data/account.ts';
import { SliderRow } from '../../ui/SliderRow.tsx';
import { formatHiddenRadius } from './privacy-labels.ts';

type HiddenRadiusSliderProps = {
  label: string;
  radiusMeters: number;
  onChange: (radiusMeters: number) => void;
  onChangeEnd: (radiusMeters: number) => void;
  isDisabled?: boolean;
};

const STEP_METERS = 50;

export function HiddenRadiusSlider({ radiusMeters, ...sliderProps }: HiddenRadiusSliderProps): ReactNode {
  const unitSystem = useUnitSystem();
  return (
    <SliderRow
      {...sliderProps}
      value={radiusMeters}
      min={MIN_HIDDEN_RADIUS_METERS}
      max={MAX_HIDDEN_RADIUS_METERS}
      step={STEP_METERS}
      unit={formatHiddenRadius(radiusMeters, unitSystem).unit}
      formatValue={(meters) => formatHiddenRadius(meters, unitSystem).value}
    />
  );
}
