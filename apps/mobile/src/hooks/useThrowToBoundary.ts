import { useCallback, useState } from 'react';

/** Returns a rejection handler that rethrows during rendering, where the error boundary catches it. */
export function useThrowToBoundary(): (error: unknown) => void {
  const [failure, setFailure] = useState<{ error: unknown }>();
  if (failure) throw failure.error;
  return useCallback((error) => setFailure({ error }), []);
}
