/** A fault in the environment or the arguments. Its message includes the remedy. */
export class ConfigurationError extends Error {}

/** Runs an entry point. A `ConfigurationError` is printed without a stack trace and sets exit status 1. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof ConfigurationError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
