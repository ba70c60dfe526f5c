import type { Language } from '@glosa/domain';
import { distance } from 'fastest-levenshtein';

/** Brings the Slavic orthographies to one rough Latin spelling. */
// prettier-ignore
const SLAVIC_SPELLINGS = new Map(Object.entries({
  а: 'a', б: 'b', в: 'v', г: 'h', ґ: 'h', д: 'd', е: 'e', є: 'je', ж: 'z', з: 'z', и: 'i', і: 'i', ї: 'ji', й: 'j',
  к: 'k', л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ф: 'f', х: 'ch', ц: 'c', ч: 'c',
  ш: 's', щ: 'sc', ь: '', ю: 'u', я: 'a', ий: 'i', ти: 't', тися: 't se',
  cz: 'c', sz: 's', rz: 'r', dz: 'd', ie: 'e', ia: 'a', ię: 'e', ć: 't', ą: 'u', ł: 'l', w: 'v', g: 'h', y: 'i', ý: 'i',
  á: 'a', č: 'c', ď: 'd', é: 'e', ě: 'e', ę: 'e', í: 'i', ň: 'n', ń: 'n', ó: 'o', ř: 'r', š: 's', ś: 's', ť: 't',
  ú: 'u', ů: 'o', ž: 'z', ź: 'z', ż: 'z',
}));
const SLAVIC_SEQUENCES = /ий$|ти$|тися$|[csrd]z|i[eaę]|[^a-fh-vxz]/g;

export function isSlavic(language: Language): boolean {
  return language === 'pl' || language === 'cs' || language === 'uk';
}

export function foldSlavicSpelling(text: string): string {
  return text
    .toLowerCase()
    .replace(SLAVIC_SEQUENCES, (sequence) => SLAVIC_SPELLINGS.get(sequence) ?? sequence);
}

/** Returns 1 for equal texts and 0 for texts that share nothing. */
export function calculateSimilarity(left: string, right: string): number {
  return 1 - distance(left, right) / Math.max(left.length, right.length, 1);
}
