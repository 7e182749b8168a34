import { useState } from 'react';
import type { MapRegion } from '../../map.ts';
import { fitRegion, type GridCamera, type Size } from './grid-camera.ts';

export type GridCameraControls = {
  /** Follows a gesture frame by frame. */
  camera: GridCamera;
  /** The camera at the end of the last gesture. */
  idleCamera: GridCamera;
  moveCamera: (computeNextCamera: (camera: GridCamera) => GridCamera) => void;
  endMovement: () => void;
};

type CameraState = { requestedRegion: MapRegion; camera: GridCamera; idleCamera: GridCamera };

function createCameraState(requestedRegion: MapRegion, size: Size): CameraState {
  const camera = fitRegion(requestedRegion, size);
  return { requestedRegion, camera, idleCamera: camera };
}

/** The camera jumps to `requestedRegion` whenever that is a new object. */
export function useGridCamera(requestedRegion: MapRegion, size: Size): GridCameraControls {
  const [state, setState] = useState(() => createCameraState(requestedRegion, size));
  if (state.requestedRegion !== requestedRegion) setState(createCameraState(requestedRegion, size));

  return {
    camera: state.camera,
    idleCamera: state.idleCamera,
    moveCamera: (computeNextCamera) =>
      setState((current) => ({ ...current, camera: computeNextCamera(current.camera) })),
    endMovement: () => setState((current) => ({ ...current, idleCamera: current.camera })),
  };
}
