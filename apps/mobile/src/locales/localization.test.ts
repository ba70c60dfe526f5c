import { describe, expect, it } from 'vitest';
import { createLocalization, MESSAGES_BY_LANGUAGE } from './localization';

/** Maps each message's key to its sorted placeholders. A plural's forms count as one message. */
function listPlaceholders(node: object, keyPrefix = ''): [string, string[]][] {
  return Object.entries(node).flatMap(([key, value]): [string, string[]][] => {
    if (typeof value !== 'string' && !('one' in value)) return listPlaceholders(value, `${keyPrefix}${key}.`);
    return [[keyPrefix + key, [...new Set(JSON.stringify(value).match(/%\{\w+\}/g))].sort()]];
  });
}

it.each(['pl', 'uk', 'cs'] as const)('%s has the keys and placeholders of English', (language) => {
  expect(Object.fromEntries(listPlaceholders(MESSAGES_BY_LANGUAGE[language]))).toEqual(
    Object.fromEntries(listPlaceholders(MESSAGES_BY_LANGUAGE.en)),
  );
});

describe('getText', () => {
  it('falls back to English for a missing key', () => {
    const { getText } = createLocalization('cs', { en: MESSAGES_BY_LANGUAGE.en, cs: {} });
    expect(getText('common.retry')).toBe('Retry');
  });

  it.each([
    [1, '1 słowo'],
    [22, '22 słowa'],
    [12, '12 słów'],
    [20_000, '20\u00A0000 słów'],
  ])('selects the Polish plural of %d', (count, expected) => {
    const done = { one: '%{count} słowo', few: '%{count} słowa', many: '%{count} słów' };
    expect(createLocalization('pl', { pl: { common: { done } } }).getText('common.done', { count })).toBe(
      expected,
    );
  });

  it('keeps placeholder syntax in a value as text', () => {
    expect(createLocalization('en').getText('common.pronounce', { text: '$& %{text}' })).toBe(
      'Pronounce “$& %{text}”',
    );
  });
});

it('formats a percentage with the decimal comma of the language', () => {
  expect(createLocalization('pl').formatPercent(42.5)).toBe('42,5%');
});
