import { createHash } from 'node:crypto';

export interface Random {
  /** From 0 to `limit - 1`. */
  getInteger: (limit: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** Returns the same sequence for the same `seed`. */
export function createRandom(seed: number): Random {
  let drawCount = 0;

  function getInteger(limit: number): number {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() % limit;
  }

  return {
    getInteger,
    pickItem(items) {
      const item = items[getInteger(items.length)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
  };
}
