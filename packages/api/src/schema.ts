import './arktype-config.ts';
import { oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import { ACTIVITY_TYPES } from '@streetglow/core/activity';
import { type, type Type } from 'arktype';

// Every schema takes `type` from this module, so the configuration is applied before the first one is created.
export { type };

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export function defineRoute(method: HttpMethod, path: `/${string}`, summary: string): typeof oc {
  return oc.meta(openapi({ method, path, summary }));
}

/** Lower case only, so that equal ids are equal strings. */
export const idSchema = type(/^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/).describe('a lower-case UUID');

const YEAR_3000_MS = 32_503_680_000_000;

/** Unix time in milliseconds. */
export const timestampSchema = type('number.integer >= 0').atMost(YEAR_3000_MS);

/** A non-negative value that fits PostgreSQL's `integer`. */
export const countSchema = type('0 <= number.integer <= 2147483647');

export const coordinateSchema = type({ lat: '-90 <= number <= 90', lon: '-180 <= number <= 180' });

export const activityTypeSchema = type.enumerated(...ACTIVITY_TYPES);

/** Counts Unicode code points, as every text limit does. `text.length` would count most emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Accepts any user text that PostgreSQL stores unchanged, which excludes NUL and unpaired surrogates. */
export function createTextSchema(maxCharacterCount: number): Type<string> {
  return type('string').narrow((text, context) => {
    if (countCharacters(text) > maxCharacterCount) return context.mustBe(`at most ${maxCharacterCount} characters`);
    if (text.includes('\0') || /\p{Surrogate}/u.test(text)) return context.mustBe('Unicode text without NUL');
    return true;
  });
}
