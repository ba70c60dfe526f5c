/** Writes a handled error to the device's log. */
export function logError(error: unknown): void {
  console.error(error);
}
