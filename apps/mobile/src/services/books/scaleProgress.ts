type ProgressListener = (fraction: number) => void;

/** Returns the listener for a step that spans `startFraction` to `endFraction` of the whole operation. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  startFraction: number,
  endFraction: number,
): ProgressListener {
  return (fraction) => onProgress?.(startFraction + fraction * (endFraction - startFraction));
}
