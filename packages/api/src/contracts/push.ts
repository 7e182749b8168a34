import { defineRoute, idSchema, type } from '../schema.ts';

/** The data of a push, which tells the app what to open. */
export const pushRoutingSchema = type({
  kind: "'friend_request' | 'message' | 'live_share'",
  senderId: idSchema,
});
export type PushRouting = typeof pushRoutingSchema.infer;

export const pushContract = {
  registerDeviceToken: defineRoute('PUT', '/me/device-token', 'Receive pushes on this phone until sign-out').input(
    type({ token: /^[\w-][\w:.-]{0,999}$/, provider: "'apns' | 'apns_sandbox' | 'fcm'" }),
  ),
};
