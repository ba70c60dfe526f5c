import { afterEach, describe, expect, it, vi } from 'vitest';
import { createTestSession, TEST_CREDENTIALS } from '../../../test/testDependencies';
import { ENGLISH_TO_POLISH } from '../../../test/translationFixtures';
import { createTranslationSession } from '../../../test/translationSession';
import { LOOKUP_TIMEOUT_MS, lookUpText } from './lookUpText';
import { CACHE_LIFETIME_MS, MAX_CACHE_BYTE_COUNT, queueCacheWrite, readCacheEntry } from './translationCache';

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

describe('lookUpText', () => {
  it('requests a word once, whatever its case and punctuation', async () => {
    const { session, network } = await createTranslationSession();

    await lookUpText(session, ENGLISH_TO_POLISH, '“House,”');
    const response = await lookUpText(session, ENGLISH_TO_POLISH, 'house');

    expect(response?.translation).toBe('dom');
    expect(network.requestedTexts).toEqual(['house']);
  });

  it('answers from the cache after a restart without a connection', async () => {
    const { session, network } = await createTranslationSession();
    await lookUpText(session, ENGLISH_TO_POLISH, 'house');
    network.isOnline = false;

    const response = await lookUpText(
      await createTestSession(session.dependencies),
      ENGLISH_TO_POLISH,
      'house',
    );

    expect(response?.translation).toBe('dom');
  });

  it.each([
    [CACHE_LIFETIME_MS - 1, 1],
    [CACHE_LIFETIME_MS, 2],
  ])('repeats a look-up after %i ms with %i requests in all', async (elapsedMs, expectedCount) => {
    let now = 0;
    const { session, network } = await createTranslationSession({ getCurrentTime: () => now });
    await lookUpText(session, ENGLISH_TO_POLISH, 'house');
    now = elapsedMs;

    await lookUpText(session, ENGLISH_TO_POLISH, 'house');

    expect(network.requestedTexts).toHaveLength(expectedCount);
  });

  it('does not share an entry between pairs', async () => {
    const { session, network } = await createTranslationSession();
    await lookUpText(session, ENGLISH_TO_POLISH, 'house');

    await lookUpText(session, { source: 'en', target: 'cs' }, 'house');

    expect(network.requestedTexts).toEqual(['house', 'house']);
  });

  it('does not share an entry between users', async () => {
    const { session, network } = await createTranslationSession();
    await lookUpText(session, ENGLISH_TO_POLISH, 'house');
    const user = { ...TEST_CREDENTIALS.user, id: session.dependencies.createId() };

    await lookUpText(
      await createTestSession(session.dependencies, { token: 'other', user }),
      ENGLISH_TO_POLISH,
      'house',
    );

    expect(network.requestedTexts).toEqual(['house', 'house']);
  });

  it.each(['zyxwq', 'a'.repeat(101)])('returns null for "%s", which has no entry', async (text) => {
    const { session } = await createTranslationSession();

    expect(await lookUpText(session, ENGLISH_TO_POLISH, text)).toBeNull();
  });

  it('rejects when the API does not answer in time', async () => {
    vi.useFakeTimers();
    const { session, network } = await createTranslationSession();
    network.stalledText = 'house';

    const outcome = lookUpText(session, ENGLISH_TO_POLISH, 'house').catch((error: unknown) => error);
    await vi.advanceTimersByTimeAsync(LOOKUP_TIMEOUT_MS);

    expect(await outcome).toMatchObject({ code: 'unreachable' });
  });

  it.each(['getItem', 'setItem'] as const)(
    'returns the answer when the storage fails in %s',
    async (method) => {
      const { session } = await createTranslationSession();
      vi.spyOn(console, 'error').mockImplementation(() => undefined);
      vi.spyOn(session.dependencies.keyValueStorage, method).mockRejectedValue(new Error('disk is full'));

      await lookUpText(session, ENGLISH_TO_POLISH, 'house');
      const response = await lookUpText(session, ENGLISH_TO_POLISH, 'house');

      expect(response?.translation).toBe('dom');
    },
  );
});

describe('the translation cache', () => {
  it('evicts the oldest entries to stay within its byte limit across restarts', async () => {
    const { dependencies } = await createTestSession();
    // Two bytes a character make each entry two fifths of the limit.
    const translation = 'ж'.repeat(MAX_CACHE_BYTE_COUNT / 5);
    for (const text of ['one', 'two', 'three']) {
      const session = await createTestSession(dependencies);
      const request = { ...ENGLISH_TO_POLISH, text };
      queueCacheWrite(session, request, {
        translation,
        alternatives: [],
        lexicalEntries: [],
        expressions: [],
        isWordByWord: false,
      });
      await readCacheEntry(session, request);
    }

    const storageKeys = await dependencies.keyValueStorage.getAllKeys();

    expect(storageKeys.flatMap((key) => key.match(/en\|pl\|.*/) ?? [])).toEqual(['en|pl|two', 'en|pl|three']);
  });
});
