import { BookParseError } from './bookParseError';
import { yieldThread } from './yieldThread';

export interface ParseOptions {
  signal?: AbortSignal;
  /** Receives non-decreasing fractions from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** React Native fires timers once a frame, so each yield costs up to 16 ms. */
const TIME_SLICE_MS = 40;
const ITEM_COUNT_PER_CLOCK_READ = 8;

/** Cooperative scheduling, cancellation and progress reporting for parsing or storing one book. */
export class ImportTask {
  private readonly options: ParseOptions;
  private sliceEndTime = Date.now() + TIME_SLICE_MS;
  private fraction = 0;

  constructor(options: ParseOptions = {}) {
    this.options = options;
  }

  /** Lets a tight loop skip the cost of an `await` until the time slice has ended. */
  get isYieldDue(): boolean {
    return Date.now() >= this.sliceEndTime;
  }

  /** `fraction` is the progress of a step that spans `startFraction` to `endFraction` of the whole. */
  setProgress(fraction: number, startFraction = 0, endFraction = 1): void {
    const totalFraction = startFraction + Math.min(fraction, 1) * (endFraction - startFraction);
    this.fraction = Math.max(this.fraction, totalFraction);
  }

  /** Calls `visitItem` for each item, and yields between calls. */
  async visitItems<Item>(
    items: readonly Item[],
    visitItem: (item: Item, index: number) => void,
  ): Promise<void> {
    let index = 0;
    for (const item of items) {
      visitItem(item, index++);
      if (index % ITEM_COUNT_PER_CLOCK_READ === 0 && this.isYieldDue) await this.yieldThread();
    }
  }

  async yieldIfDue(): Promise<void> {
    if (this.isYieldDue) await this.yieldThread();
  }

  async yieldThread(): Promise<void> {
    this.options.onProgress?.(this.fraction);
    await yieldThread();
    this.checkCancellation();
    this.sliceEndTime = Date.now() + TIME_SLICE_MS;
  }

  checkCancellation(): void {
    if (this.options.signal?.aborted) throw new BookParseError('canceled', 'signal was aborted');
  }
}
