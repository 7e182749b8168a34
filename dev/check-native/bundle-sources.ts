const PRODUCTION_SOURCE_PATTERN = /^\/(apps\/mobile\/(index\.ts$|src\/|assets\/)|packages\/(api|core)\/src\/)/;
const TEST_FILE_PATTERN = /\.test\.tsx?$/;

/** `sources` are the paths of a Metro source map: relative to the repository root, with a leading slash. */
export function findNonProductionSources(sources: string[]): string[] {
  // Metro's virtual modules have no leading slash.
  const projectSources = sources.filter((source) => source.startsWith('/') && !source.includes('/node_modules/'));
  return projectSources.filter((source) => !PRODUCTION_SOURCE_PATTERN.test(source) || TEST_FILE_PATTERN.test(source));
}
