import type { PairRow } from '../tables';

/** Short words match by accident too often. */
const MIN_WORD_LENGTH = 4;

/** Russian letter sequences and their Ukrainian spellings, the likeliest first. `^` and `$` mark word boundaries. */
// prettier-ignore
const SPELLINGS = Object.entries({
  'ирование$': ['ування$', 'ювання$'], 'ование$': ['ування$'], 'ывание$': ['ування$'], 'ание$': ['ання$'],
  'ение$': ['ення$', 'іння$'], 'тие$': ['ття$'], 'ость$': ['ість$'], 'ец$': ['ець$'],
  ировать: ['увати', 'ювати'], ирован: ['ован', 'ьован'], овать: ['увати'], евать: ['ювати', 'увати'],
  ывать: ['увати'], ивать: ['ювати', 'увати'], 'ться$': ['тися$'], 'ть$': ['ти$'],
  ионн: ['ійн'], 'чески$': ['чно$'], ческ: ['чн'], тельн: ['льн'], ск: ['ськ'], цк: ['цьк'], 'ой$': ['ий$'],
  '^рас': ['^роз'], '^раз': ['^роз'], '^бес': ['^без'], '^от': ['^від'], '^пред': ['^перед'], '^пре': ['^пере'],
  '^из': ['^з'], '^ис': ['^с', '^з'], '^со': ['^со', '^с', '^су'], '^с': ['^с', '^з'], '^в': ['^в', '^у'],
  нн: ['нн', 'н'], сс: ['с'], лл: ['л'], мм: ['м'], пп: ['п'], тт: ['т'], фф: ['ф'], кк: ['к'], рр: ['р'], рь: ['р'],
  и: ['и', 'і', 'ї'], е: ['е', 'і', 'є'], о: ['о', 'і'], я: ['я', "'я"], ё: ['ьо', 'о', 'е'],
  ы: ['и'], э: ['е'], ъ: ["'"], ь: ['ь', '', "'"],
});

/** Pairs each Russian word with the first respelling that is one of `ukrainianStems`. */
export function findCognates(russianWords: Iterable<string>, ukrainianStems: string[]): PairRow[] {
  const validPrefixes = new Set<string>();
  for (const stem of ukrainianStems) {
    const markedStem = `^${stem}$`;
    for (let length = 1; length <= markedStem.length; length++)
      validPrefixes.add(markedStem.slice(0, length));
  }

  const respellWord = (remainder: string, prefix: string): string | null => {
    if (remainder === '') return prefix.slice(1, -1);
    const options = SPELLINGS.filter(([sequence]) => remainder.startsWith(sequence));
    options.push([remainder.charAt(0), [remainder.charAt(0)]]);
    for (const [sequence, spellings] of options) {
      for (const spelling of spellings) {
        const word =
          validPrefixes.has(prefix + spelling) &&
          respellWord(remainder.slice(sequence.length), prefix + spelling);
        if (word) return word;
      }
    }
    return null;
  };

  return [...russianWords].flatMap((headword) => {
    const translation = headword.length >= MIN_WORD_LENGTH && respellWord(`^${headword}$`, '');
    if (!translation) return [];
    return {
      headword,
      partOfSpeech: null,
      gender: null,
      pronunciation: null,
      translation,
      translationGender: null,
      rank: 0,
    };
  });
}
