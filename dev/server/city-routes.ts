import type { Coordinate } from '@streetglow/core/geometry';
import type { FastifyInstance } from 'fastify';
import { createBaseMap, type BaseMap } from '../demo/city/base-map.ts';
import { generateStreetRoute } from '../demo/city/street-routes.ts';

const tileParametersSchema = {
  type: 'object',
  properties: {
    zoom: { type: 'integer', minimum: 0, maximum: 14 },
    x: { type: 'integer', minimum: 0 },
    y: { type: 'integer', minimum: 0 },
  },
};

const coordinateSchema = {
  type: 'object',
  required: ['lat', 'lon'],
  properties: {
    lat: { type: 'number', minimum: -85, maximum: 85 },
    lon: { type: 'number', minimum: -180, maximum: 180 },
  },
};

/** Built on the first request and shared by every server in the process. */
let baseMap: BaseMap | undefined;

/** Serves the base map and the routes along which the simulated phone moves. */
export function registerCityRoutes(app: FastifyInstance, hasBaseMap: boolean): void {
  app.get<{ Params: { zoom: number; x: number; y: number } }>(
    '/_preview/tiles/:zoom/:x/:y',
    { schema: { params: tileParametersSchema } },
    async ({ params: { zoom, x, y } }) => {
      if (!hasBaseMap) return Buffer.alloc(0);
      baseMap ??= createBaseMap();
      return Buffer.from(baseMap.encodeTile(zoom, x, y));
    },
  );

  app.get<{ Querystring: Coordinate }>(
    '/_preview/street-route',
    { schema: { querystring: coordinateSchema } },
    async ({ query }) => generateStreetRoute(query),
  );
}
