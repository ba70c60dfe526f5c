import { afterEach, describe, expect, it, vi } from 'vitest';
import { createSelection, ENGLISH_TO_POLISH } from '../../../test/translationFixtures';
import { createTranslationSession } from '../../../test/translationSession';
import { interpretSelection, SECONDARY_LOOKUP_TIMEOUT_MS } from './interpretSelection';

afterEach(() => vi.useRealTimers());

describe('interpretSelection', () => {
  it.each([
    ['She gave it [up].', ['gave up: porzucić', 'up: w górę']],
    ['She [saw] it.', ['saw: widzieć', 'saw: piła']],
    ['Take the [saw].', ['saw: piła', 'saw: widzieć']],
    ['His [mother-in-law] came.', ['mother-in-law: teściowa']],
    ['A [moss-covered] wall.', ['covered: pokryć', 'moss: mech', 'moss-covered: mech pokryć']],
    ['Then [moss covered houses].', ['moss covered houses: mech pokryć dom']],
    ['It was [Zyxwq].', []],
  ])('interprets "%s"', async (markedText, expected) => {
    const { session } = await createTranslationSession();

    const interpretations = await interpretSelection(session, ENGLISH_TO_POLISH, createSelection(markedText));

    expect(interpretations.map(({ text, translations }) => `${text}: ${translations[0]}`)).toEqual(expected);
  });

  it('sends single words, never the sentence', async () => {
    const { session, network } = await createTranslationSession();

    await interpretSelection(session, ENGLISH_TO_POLISH, createSelection('My poor aunt gave it [up].'));

    expect(network.requestedTexts).toEqual(['up', 'it', 'gave']);
  });

  it('returns the tapped word when the look-up of a neighbor stalls', async () => {
    vi.useFakeTimers();
    const { session, network } = await createTranslationSession();
    network.stalledText = 'gave';

    const interpretations = interpretSelection(
      session,
      ENGLISH_TO_POLISH,
      createSelection('She gave it [up].'),
    );
    await vi.advanceTimersByTimeAsync(SECONDARY_LOOKUP_TIMEOUT_MS);

    expect(await interpretations).toMatchObject([{ text: 'up' }]);
  });
});
