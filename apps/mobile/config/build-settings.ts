type Environment = Record<string, string | undefined>;

type BuildSettings = {
  applicationId: string;
  appleTeamId: string | undefined;
  easProjectId: string | undefined;
  googleMapsApiKey: string | undefined;
  googleServicesFile: string | undefined;
};

const RELEASE_PROFILES = ['preview', 'production'];

/** Throws for a release build without an HTTPS server address. An empty variable counts as unset. */
export function readBuildSettings(environment: Environment): BuildSettings {
  // Expo sets NODE_ENV to `production` whenever it bundles for release. EAS sets its profile before it compiles.
  const isRelease =
    environment.NODE_ENV === 'production' || RELEASE_PROFILES.includes(environment.EAS_BUILD_PROFILE ?? '');
  const apiUrl = environment.EXPO_PUBLIC_API_URL ?? '';
  // Both systems block cleartext traffic in release builds.
  if (isRelease && URL.parse(apiUrl)?.protocol !== 'https:') {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's https:// address in a release build, received "${apiUrl}"`,
    );
  }

  return {
    applicationId: environment.APPLICATION_ID || 'app.streetglow',
    appleTeamId: environment.APPLE_TEAM_ID || undefined,
    easProjectId: environment.EAS_PROJECT_ID || undefined,
    googleMapsApiKey: environment.GOOGLE_MAPS_API_KEY || undefined,
    googleServicesFile: environment.GOOGLE_SERVICES_FILE || undefined,
  };
}
