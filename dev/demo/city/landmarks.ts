import type { Coordinate } from '@streetglow/core/geometry';

/** Points on the Rambla, the coastal avenue, from west to east. */
export const RAMBLA = {
  ciudadVieja: { lat: -34.91026, lon: -56.20383 },
  barrioSur: { lat: -34.91309, lon: -56.19186 },
  palermo: { lat: -34.91471, lon: -56.18052 },
  playaRamirez: { lat: -34.91552, lon: -56.16941 },
  golfCourse: { lat: -34.92444, lon: -56.17082 },
  puntaCarretas: { lat: -34.92901, lon: -56.1611 },
  trouville: { lat: -34.92052, lon: -56.14912 },
  pocitos: { lat: -34.91351, lon: -56.14737 },
  kibon: { lat: -34.9101, lon: -56.13686 },
  buceo: { lat: -34.90492, lon: -56.12857 },
  malvin: { lat: -34.89617, lon: -56.10444 },
  carrasco: { lat: -34.89124, lon: -56.05546 },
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
