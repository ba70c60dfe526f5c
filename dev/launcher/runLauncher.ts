/** A problem that the developer can fix. Its message says how, and is printed without a stack trace. */
export class LaunchError extends Error {}

/** Exits when `launch` settles, which also stops the servers that run in this process. */
export async function runLauncher(launch: () => Promise<void>): Promise<never> {
  try {
    await launch();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof LaunchError ? `\n${error.message}\n` : error);
    process.exit(1);
  }
}
