import { memo, type ReactElement } from 'react';
import { Circle, G, Polyline } from 'react-native-svg';
import type { MapCircle, MapPolyline, MapProps } from '../../map.ts';
import { computePointsPerMeter, projectCoordinate, type GridCamera, type ScreenOffset } from './grid-camera.ts';
import { CIRCLE_STROKE_WIDTH } from './map-defaults.ts';

type GridShapesProps = Pick<MapProps, 'circles' | 'polylines'> & {
  camera: GridCamera;
  idleCamera: GridCamera;
  origin: ScreenOffset;
};

function ProjectedCircle({ circle, camera }: { circle: MapCircle; camera: GridCamera }): ReactElement {
  const { x, y } = projectCoordinate(camera, circle.center);
  const radius = circle.radiusMeters * computePointsPerMeter(camera, circle.center.lat);
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill={circle.fillColor}
      stroke={circle.strokeColor}
      strokeWidth={CIRCLE_STROKE_WIDTH}
    />
  );
}

type ProjectedLineProps = { polyline: MapPolyline; camera: GridCamera };

const ProjectedLine = memo(function ProjectedLine({ polyline, camera }: ProjectedLineProps): ReactElement | null {
  if (polyline.coordinates.length < 2) return null;
  const offsets = polyline.coordinates.map((coordinate) => projectCoordinate(camera, coordinate));
  return (
    <Polyline
      points={offsets.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
      fill="none"
      stroke={polyline.color}
      strokeWidth={polyline.width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

/** The shapes are projected with `idleCamera`, so that a gesture changes one transform instead of every path. */
export function GridShapes({ circles, polylines, camera, idleCamera, origin }: GridShapesProps): ReactElement {
  const { x, y } = projectCoordinate(camera, idleCamera.center);
  const zoomFactor = camera.scale / idleCamera.scale;
  return (
    <G transform={[zoomFactor, 0, 0, zoomFactor, origin.x + x, origin.y + y]}>
      {circles.map((circle) => (
        <ProjectedCircle key={circle.id} circle={circle} camera={idleCamera} />
      ))}
      {polylines.map((polyline) => (
        <ProjectedLine key={polyline.id} polyline={polyline} camera={idleCamera} />
      ))}
    </G>
  );
}
