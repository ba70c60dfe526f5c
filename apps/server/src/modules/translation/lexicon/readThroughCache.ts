import { LRUCache } from 'lru-cache';

/** Covers the repeated reads of one look-up. */
const MAX_RECENT_VALUE_COUNT = 100;
/** A full cache retains one of this many loaded values. */
const ADMISSION_INTERVAL = 32;

type CacheValue = object | string | boolean;

/**
 * An LRU cache that admits only a sample of new values once it is full. Evicting on every miss would replace
 * frequent keys by rare ones, and fill V8's old generation with garbage, which counts as resident memory.
 */
export class ReadThroughCache<Value extends CacheValue> {
  private readonly retainedValues: LRUCache<string, Value>;
  private recentValues = new Map<string, Value>();
  private isFull = false;
  private missCount = 0;

  constructor(maxSize: number, calculateSize: (value: Value) => number = () => 1) {
    this.retainedValues = new LRUCache<string, Value>({
      maxSize,
      sizeCalculation: calculateSize,
      dispose: () => (this.isFull = true),
    });
  }

  getValue(key: string, loadValue: () => Value): Value {
    const cachedValue = this.retainedValues.get(key) ?? this.recentValues.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = loadValue();
    if (!this.isFull || ++this.missCount % ADMISSION_INTERVAL === 0) {
      this.retainedValues.set(key, value);
    } else {
      if (this.recentValues.size === MAX_RECENT_VALUE_COUNT) this.recentValues = new Map();
      this.recentValues.set(key, value);
    }
    return value;
  }
}
