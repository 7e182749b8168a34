import { defineRoute, type } from '../schema.ts';

const configSchema = type({ glow_min_users: 'number.integer', live_share_enabled: 'boolean' });
export type RemoteConfig = typeof configSchema.infer;

export const DEFAULT_REMOTE_CONFIG: RemoteConfig = { glow_min_users: 3, live_share_enabled: true };

export const systemContract = {
  getHealth: defineRoute('GET', '/health', 'Check that the server reaches its database').output(
    type({ status: "'ok'" }),
  ),

  getConfig: defineRoute('GET', '/config', 'Get the feature flags').output(configSchema),
};
