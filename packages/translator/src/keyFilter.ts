// A Bloom filter with one hash function. Most keys that the lemmatizer tries are absent, and it spares their reads.
// Installed offline dictionaries contain a filter, so the hash function is part of their format.

/** Lets about 6% of absent keys pass. */
const FILTER_BYTES_PER_KEY = 2;
const BITS_PER_BYTE = 8;
// The 32-bit FNV-1a hash, over UTF-16 code units.
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

function locateBit(filter: Uint8Array, key: string): { byteIndex: number; mask: number } {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < key.length; index++) hash = Math.imul(hash ^ key.charCodeAt(index), FNV_PRIME);
  const bitIndex = (hash >>> 0) % (filter.length * BITS_PER_BYTE);
  return { byteIndex: Math.floor(bitIndex / BITS_PER_BYTE), mask: 1 << (bitIndex % BITS_PER_BYTE) };
}

export function createKeyFilter(keys: string[]): Uint8Array {
  const filter = new Uint8Array(keys.length * FILTER_BYTES_PER_KEY);
  for (const key of keys) {
    const { byteIndex, mask } = locateBit(filter, key);
    filter[byteIndex] = (filter[byteIndex] ?? 0) | mask;
  }
  return filter;
}

/** False is certain, and true is probable. */
export function mayContainKey(filter: Uint8Array, key: string): boolean {
  const { byteIndex, mask } = locateBit(filter, key);
  return ((filter[byteIndex] ?? 0) & mask) !== 0;
}
