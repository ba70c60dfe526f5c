import type { Language } from '@glosa/domain';
import { distance } from 'fastest-levenshtein';

/** Brings the Slavic orthographies to one rough Latin spelling. */
// prettier-ignore
const SLAVIC_SPELLINGS: Partial<Record<string, string>> = {
  а: 'a', б: 'b', в: 'v', г: 'h', ґ: 'h', д: 'd', е: 'e', є: 'je', ж: 'z', з: 'z', и: 'i', і: 'i', ї: 'ji', й: 'j',
  к: 'k', л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ф: 'f', х: 'ch', ц: 'c', ч: 'c',
  ш: 's', щ: 'sc', ь: '', ю: 'u', я: 'a', ий: 'i', ти: 't', тися: 't se',
  cz: 'c', sz: 's', rz: 'r', dz: 'd', ie: 'e', ia: 'a', ię: 'e', ć: 't', ą: 'u', ł: 'l', w: 'v', g: 'h', y: 'i', ý: 'i',
};
const SLAVIC_SEQUENCES = /ий$|ти$|тися$|[csrd]z|i[eaę]|./g;

export function isSlavic(language: Language): boolean {
  return language === 'pl' || language === 'cs' || language === 'uk';
}

export function foldSpelling(text: string, language: Language): string {
  const key = text.toLowerCase();
  const latinText = isSlavic(language)
    ? key.replace(SLAVIC_SEQUENCES, (sequence) => SLAVIC_SPELLINGS[sequence] ?? sequence)
    : key;
  return latinText.normalize('NFD').replace(/\p{M}/gu, '');
}

/** Compares two results of `foldSpelling`: 1 when they are equal, 0 when they share nothing. */
export function calculateSimilarity(left: string, right: string): number {
  return 1 - distance(left, right) / Math.max(left.length, right.length, 1);
}
