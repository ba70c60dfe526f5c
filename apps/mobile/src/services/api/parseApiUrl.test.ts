import { expect, it } from 'vitest';
import { parseApiUrl } from './parseApiUrl';

it.each([
  ['https://api.example.com', true],
  ['http://localhost:3000', false],
])('accepts %s when isRelease is %s', (url, isRelease) => {
  expect(parseApiUrl(url, { isRelease })).toBe(url);
});

it.each(['http://api.example.com', undefined])('rejects %s in a release build', (url) => {
  expect(() => parseApiUrl(url, { isRelease: true })).toThrow(
    'EXPO_PUBLIC_API_URL must start with https://,',
  );
});
