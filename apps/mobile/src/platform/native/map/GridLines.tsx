import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { mapColors } from '../../../ui/tokens.ts';
import { projectCoordinate, type GridCamera, type ScreenOffset, type Size } from './grid-camera.ts';

const MIN_CELL_SIZE = 40;

type GridLinesProps = { camera: GridCamera; origin: ScreenOffset; size: Size };

/** The grid is fixed to the ground. A cell splits into four when zooming doubles its size. */
export function GridLines({ camera, origin, size }: GridLinesProps): ReactElement {
  const equatorLength = 360 * camera.scale;
  const cellSize = equatorLength / 2 ** Math.floor(Math.log2(equatorLength / MIN_CELL_SIZE));
  const anchor = projectCoordinate(camera, { lat: 0, lon: 0 });

  const commands: string[] = [];
  for (let x = (origin.x + anchor.x) % cellSize; x < size.width; x += cellSize) {
    commands.push(`M${x.toFixed(1)} 0V${size.height}`);
  }
  for (let y = (origin.y + anchor.y) % cellSize; y < size.height; y += cellSize) {
    commands.push(`M0 ${y.toFixed(1)}H${size.width}`);
  }
  return <Path d={commands.join('')} stroke={mapColors.street} strokeWidth={1} />;
}
