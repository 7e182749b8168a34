import type { Coordinate } from '@streetglow/core/geometry';
import type { Inbox, PreviewConfig } from '@streetglow/dev/server/preview-types.ts';
import type { AppleCredential } from '@streetglow/mobile/platform/apple-sign-in.ts';

async function requestJson<Body>(path: string, init?: RequestInit): Promise<Body> {
  const response = await fetch(path, init);
  if (!response.ok) throw new Error(`Request to ${path} failed with status ${response.status}`);
  return response.json();
}

export function fetchPreviewConfig(): Promise<PreviewConfig> {
  return requestJson('/_preview/config');
}

export function fetchInbox(): Promise<Inbox> {
  return requestJson('/_preview/inbox');
}

export function fetchStreetRoute(start: Coordinate): Promise<Coordinate[]> {
  return requestJson(`/_preview/street-route?lat=${start.lat}&lon=${start.lon}`);
}

export function fetchAppleCredential(request: { appleUserId: string; nonce: string }): Promise<AppleCredential> {
  return requestJson('/_preview/apple-credential', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(request),
  });
}
