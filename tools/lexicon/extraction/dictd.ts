import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

const BASE64_DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

function decodeNumber(digits: string): number {
  return Array.from(digits).reduce(
    (value, digit) => value * BASE64_DIGITS.length + BASE64_DIGITS.indexOf(digit),
    0,
  );
}

/** Returns the articles of a dictd database in file order. Format: "DATABASE FORMAT" in dictd(8). */
export function readDictdArticles(basePath: string): string[] {
  const content = gunzipSync(readFileSync(`${basePath}.dict.dz`));
  const lengthByOffset = new Map<number, number>();
  for (const line of readFileSync(`${basePath}.index`, 'utf8').split('\n')) {
    const [key, offset, length] = line.split('\t');
    if (key && offset && length && !key.startsWith('00'))
      lengthByOffset.set(decodeNumber(offset), decodeNumber(length));
  }
  return [...lengthByOffset]
    .sort(([left], [right]) => left - right)
    .map(([offset, length]) => content.toString('utf8', offset, offset + length));
}
