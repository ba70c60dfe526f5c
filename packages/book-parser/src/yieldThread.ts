/** Lets pending touch events and renders run. `setImmediate` would not: it is a microtask in React Native. */
export function yieldThread(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
