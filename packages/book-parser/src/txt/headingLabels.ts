import { startsInLowerCase } from './lineFeatures';

/** Ranks of headings, from the outermost. A `named` one, such as a preface, is beside the outermost of the book. */
export const HEADING_RANK = { named: 0, volume: 1, part: 2, chapter: 3, section: 4 };

export interface HeadingLabel {
  rank: number;
  /** `keyword` is "Chapter 2", `name` is "Preface" and `numeral` is "II.". */
  type: 'keyword' | 'name' | 'numeral';
  /** A title follows the label on the same line. */
  hasTitle: boolean;
}

// The word lists cover English, Ukrainian, Russian, Polish, Czech, German, French, Spanish, Italian and Latin.
const KEYWORDS: [number, string][] = [
  [HEADING_RANK.volume, 'volume том tom tome tomo band svazek volumen'],
  [HEADING_RANK.part, 'book книга księga kniha buch livre libro'],
  [HEADING_RANK.part, 'part частина часть część část díl teil partie parte'],
  [HEADING_RANK.part, 'act дія действие akt dějství jednání aufzug acte acto atto actus'],
  [
    HEADING_RANK.chapter,
    'chapter розділ глава rozdział kapitola hlava kapitel chapitre capítulo capitulo capitolo',
  ],
  [HEADING_RANK.chapter, 'stave letter adventure canto пісня песнь pieśń zpěv gesang chant'],
  [HEADING_RANK.chapter, 'scene сцена ява явление scena scéna szene auftritt scène escena'],
];
const RANKS_BY_KEYWORD = new Map(
  KEYWORDS.flatMap(([rank, keywords]) =>
    keywords.split(' ').map((keyword): [string, number] => [keyword, rank]),
  ),
);

const SECTION_NAMES = new Set(
  `preface foreword introduction prologue epilogue afterword conclusion appendix contents
  передмова вступ пролог епілог післямова зміст предисловие введение эпилог послесловие содержание
  przedmowa wstęp prolog epilog posłowie předmluva úvod předehra doslov obsah vorwort einleitung nachwort inhalt
  préface épilogue avant-propos prefacio prólogo introducción epílogo índice
  prefazione introduzione prologo epilogo indice`.split(/\s+/),
);

const NUMBER_WORD_STEMS = `one$ two$ three four five six seven eigh nine ten$ eleven twel thir fif twent fort[iy]
  first second ninth tenth last$
  перш перв друг втор трет четв п['’ʼ]?ят шост шіст шест сьом сім седь семн восьм вісім восем дев['’ʼ]?ят десят один два две трин трид чотир четыр
  pierwsz drug trzec czwart piąt szóst siódm ósm dziew dziesiąt jeden dwu trzy czter pięt szes siedem osiem
  prv druh třet čtvrt pát šest sedm osm devát desát jeden dva tři čtr patn devat
  erste zweite dritte vier fünf sech sieb acht neun zehn elfte zwölf dreiz zwanz letzte
  premi deux trois quat cinq sept huit neuvi dix onz douz treiz quinz seiz vingt derni
  prim segund secund ter[czt] cuart quart quint se[xs]t sépt settim octav ottav noven non[oa]$ d[eé]cim [uú]ltim`;
const NUMBER_WORD = new RegExp(`^(?:${NUMBER_WORD_STEMS.split(/\s+/).join('|')})`);

/** Ukrainian texts type Roman numerals with the Cyrillic І and Х. */
const NUMERAL = /^(?:\d{1,3}|(?=.)C{0,3}(?:XC)?[IVXLІХ]{0,8})$/;
/** Without a keyword before it, such a number is a year. */
const FOUR_DIGIT_NUMBER = /^\d{4}$/;
/** Up to two leading words, and the rest of the line. */
const LEADING_WORDS = /^([^\s.:,—–]+)(?:\s+(?:the\s+)?([^\s.:,—–]+))?\s*(.*)$/i;
/** A work's name before the label, as in "Inferno • Canto I". */
const WORK_PREFIX = /^\S+ [•·|] /;
const MAX_HEADING_LINE_LENGTH = 160;

function isNumber(word: string): boolean {
  return NUMERAL.test(word.toUpperCase()) || NUMBER_WORD.test(word.toLowerCase());
}

/** Matches a keyword and a number in either order, as in "Chapter 2" and "Erstes Kapitel". */
function getKeywordRank(firstWord: string, secondWord: string): number | undefined {
  const leadingRank = RANKS_BY_KEYWORD.get(firstWord.toLowerCase());
  if (leadingRank)
    return isNumber(secondWord) || FOUR_DIGIT_NUMBER.test(secondWord) ? leadingRank : undefined;
  const trailingRank = RANKS_BY_KEYWORD.get(secondWord.toLowerCase());
  return trailingRank && isNumber(firstWord) ? trailingRank : undefined;
}

/** Rejects the rest of a sentence such as "Chapter 2 describes" or "Part one, however". */
function isTitleSuffix(suffix: string): boolean {
  return !startsInLowerCase(suffix) && !suffix.startsWith(',');
}

export function parseHeadingLabel(line: string): HeadingLabel | undefined {
  if (line.length > MAX_HEADING_LINE_LENGTH || startsInLowerCase(line)) return undefined;
  const match = LEADING_WORDS.exec(line.replace(WORK_PREFIX, '').replace('--', '—'));
  const firstWord = match?.[1] ?? '';
  const secondWord = match?.[2] ?? '';
  const suffix = match?.[3] ?? '';
  const hasTitle = suffix.length > 1;

  const rank = getKeywordRank(firstWord, secondWord);
  if (rank && isTitleSuffix(suffix)) return { rank, type: 'keyword', hasTitle };
  if (secondWord !== '') return undefined;
  if (!hasTitle && SECTION_NAMES.has(firstWord.toLowerCase()))
    return { rank: HEADING_RANK.chapter, type: 'name', hasTitle };
  if (NUMERAL.test(firstWord) && /^(?:\.?$|\.\s)/.test(suffix))
    return { rank: HEADING_RANK.section, type: 'numeral', hasTitle };
  return undefined;
}
