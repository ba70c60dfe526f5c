import type { Gender, Language, LanguagePair, WordGrammar } from '@glosa/domain';
import type { Localization } from './localization';

const GERMAN_ARTICLES: Record<Gender, string> = { masculine: 'der', feminine: 'die', neuter: 'das' };

/** Joins the non-empty parts of a detail line: `shutter · noun`. */
export function joinDetails(details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatLanguagePair({ source, target }: LanguagePair): string {
  return `${source.toUpperCase()} → ${target.toUpperCase()}`;
}

export function formatPairName({ source, target }: LanguagePair, { getText }: Localization): string {
  return `${getText(`common.languages.${source}`)} → ${getText(`common.languages.${target}`)}`;
}

/** Returns the lemma, pronunciation, part of speech and gender: `das Haus · /haʊs/ · noun`. */
export function formatGrammar(
  { lemma, partOfSpeech, gender, pronunciation }: WordGrammar,
  language: Language,
  getText: Localization['getText'],
): string {
  const hasArticle = language === 'de' && gender !== null;
  return joinDetails([
    hasArticle ? `${GERMAN_ARTICLES[gender]} ${lemma}` : lemma,
    pronunciation && `/${pronunciation}/`,
    partOfSpeech && getText(`common.partsOfSpeech.${partOfSpeech}`),
    !hasArticle && gender && getText(`common.genders.${gender}`),
  ]);
}
