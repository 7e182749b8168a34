import type { Coordinate } from '@streetglow/core/geometry';

/** Points on the Rambla, the coastal avenue, from west to east. */
export const RAMBLA = {
  ciudadVieja: { lat: -34.9103, lon: -56.204 },
  barrioSur: { lat: -34.9128, lon: -56.192 },
  palermo: { lat: -34.9143, lon: -56.181 },
  playaRamirez: { lat: -34.9155, lon: -56.1695 },
  golfCourse: { lat: -34.9245, lon: -56.168 },
  puntaCarretas: { lat: -34.929, lon: -56.1605 },
  trouville: { lat: -34.9205, lon: -56.149 },
  pocitos: { lat: -34.9135, lon: -56.1468 },
  kibon: { lat: -34.9095, lon: -56.1375 },
  buceo: { lat: -34.9045, lon: -56.128 },
  malvin: { lat: -34.897, lon: -56.105 },
  carrasco: { lat: -34.8915, lon: -56.0555 },
} satisfies Record<string, Coordinate>;

export const LANDMARKS = {
  lighthouse: { lat: -34.935, lon: -56.1604 },
  parqueRodo: { lat: -34.9125, lon: -56.1675 },
  villaBiarritz: { lat: -34.9205, lon: -56.1535 },
  obelisk: { lat: -34.8975, lon: -56.1643 },
  parqueBatlle: { lat: -34.8945, lon: -56.1575 },
  stadium: { lat: -34.8962, lon: -56.1515 },
  university: { lat: -34.9025, lon: -56.177 },
  plazaIndependencia: { lat: -34.9065, lon: -56.1997 },
  zoo: { lat: -34.9005, lon: -56.144 },
  prado: { lat: -34.859, lon: -56.205 },
} satisfies Record<string, Coordinate>;
