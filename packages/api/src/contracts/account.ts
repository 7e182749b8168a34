import {
  MAX_HIDDEN_RADIUS_METERS,
  MIN_HIDDEN_RADIUS_METERS,
  POST_VISIBILITIES,
  PRIVACY_ZONE_KINDS,
} from '@streetglow/core/privacy';
import { UNIT_SYSTEMS } from '@streetglow/core/units';
import { coordinateSchema, createTextSchema, defineRoute, idSchema, timestampSchema, type } from '../schema.ts';

export const MAX_DISPLAY_NAME_CHARACTERS = 50;
export const MAX_PRIVACY_ZONE_COUNT = 20;

/** Handles ignore letter case and are stored in lower case. */
export const handleSchema = type('string.trim')
  .to('string.lower')
  .to(type(/^[a-z\d_]{3,20}$/).describe('3 to 20 letters, digits or underscores'));

export const displayNameSchema = type('string.trim').to(createTextSchema(MAX_DISPLAY_NAME_CHARACTERS).atLeastLength(1));

const hiddenRadiusSchema = type('number.integer').atLeast(MIN_HIDDEN_RADIUS_METERS).atMost(MAX_HIDDEN_RADIUS_METERS);

const privacyZoneSchema = coordinateSchema.merge({
  id: idSchema,
  kind: type.enumerated(...PRIVACY_ZONE_KINDS),
  radiusMeters: hiddenRadiusSchema,
});

const settingsSchema = type({
  hideEnds: 'boolean',
  endTrimMeters: hiddenRadiusSchema,
  defaultPostVisibility: type.enumerated(...POST_VISIBILITIES),
  /** Null follows the phone's locale. */
  unitSystem: type.enumerated(...UNIT_SYSTEMS, null),
  isVoiceEnabled: 'boolean',
  hasCompletedOnboarding: 'boolean',
});
export type Settings = typeof settingsSchema.infer;

/** Everything about a user that only that user may read. */
export const accountSchema = type({
  id: idSchema,
  email: 'string | null',
  /** `handle` and `displayName` are null until the user has chosen them. */
  handle: 'string | null',
  displayName: 'string | null',
  avatarKey: 'string | null',
  createdAt: timestampSchema,
  settings: settingsSchema,
  zones: privacyZoneSchema.array(),
  offsetSecret: 'string',
  /** The greatest `editedAt` among the edits of settings and zones. */
  lastEditedAt: timestampSchema,
});
export type Account = typeof accountSchema.infer;

/** Each setting and zone keeps the edit with the greatest `editedAt`, so a delayed request changes nothing. */
const editSchema = type({ editedAt: timestampSchema });

export const accountContract = {
  getAccount: defineRoute('GET', '/me', 'Get the profile, settings and privacy zones').output(accountSchema),

  updateProfile: defineRoute('PUT', '/me/profile', 'Set the name and handle')
    .errors({ CONFLICT: { message: 'handle belongs to another user' } })
    .input(type({ handle: handleSchema, displayName: displayNameSchema }))
    .output(accountSchema),

  updateSettings: defineRoute('PATCH', '/me/settings', 'Change some settings')
    .input(editSchema.merge({ settings: settingsSchema.partial() }))
    .output(accountSchema),

  savePrivacyZone: defineRoute('PUT', '/me/privacy-zones/{id}', 'Create or change a privacy zone')
    .input(editSchema.merge(privacyZoneSchema))
    .output(accountSchema),

  deletePrivacyZone: defineRoute('DELETE', '/me/privacy-zones/{id}', 'Delete a privacy zone')
    .input(editSchema.merge({ id: idSchema }))
    .output(accountSchema),
};
