import { LANGUAGES, type PartOfSpeech } from '@glosa/domain';
import type { Link } from '@glosa/server/modules/translation/lexicon/wordRecord';
import { toEdgePartOfSpeech } from '../graph/addOwnSenses';
import { calculatePrior } from '../graph/translationPriors';
import type { OwnSense } from '../own/ownEntries';
import type { Spelling } from './createLexemes';

const MAX_LINKS_PER_LANGUAGE = 14;

function getLink(links: Link[], text: string, partOfSpeech: PartOfSpeech | null): Link {
  const storedLink = links.find((link) => link.partOfSpeech === partOfSpeech && link.text === text);
  if (storedLink) return storedLink;
  const link = { text, partOfSpeech, weight: 0, ownRank: 0 };
  links.push(link);
  return link;
}

/** Merges the edges of one look-up key's `spellings` into one list of links for each of `LANGUAGES`. */
export function createLinks(spellings: Spelling[], ownSenses: OwnSense[]): Link[][] {
  const groups = LANGUAGES.map((): { links: Link[]; evidence: number } => ({ links: [], evidence: 0 }));

  // Each sense's best translation precedes the second translations.
  const ownTranslations = ownSenses
    .flatMap(({ cells, partOfSpeech }) =>
      cells.flatMap(({ language, translations }) =>
        translations.map((text, index) => ({ language, text, partOfSpeech, index })),
      ),
    )
    .sort((left, right) => left.index - right.index);
  for (const { language, text, partOfSpeech } of ownTranslations) {
    const links = groups[LANGUAGES.indexOf(language)]?.links ?? [];
    getLink(links, text, toEdgePartOfSpeech(partOfSpeech)).ownRank ||= links.length;
  }

  for (const { edges } of spellings) {
    for (const { target, partOfSpeech, weight } of edges) {
      const group = groups[target.languageIndex];
      if (!group) continue;
      group.evidence += weight;
      getLink(group.links, target.text, partOfSpeech).weight += weight * calculatePrior(target);
    }
  }
  return groups.map(({ links, evidence }) => {
    // A word with many translations votes less for each.
    for (const link of links) link.weight /= Math.sqrt(evidence + 1);
    if (links.length <= 1) return links;
    return links
      .sort((left, right) => right.weight - left.weight)
      .filter(({ ownRank }, index) => ownRank > 0 || index < MAX_LINKS_PER_LANGUAGE);
  });
}
