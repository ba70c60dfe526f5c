import { getOrCreate } from '../collections';
import type { FormRow } from '../tables';
import { parsePartOfSpeech } from './articleParts';
import { runLttoolbox } from './runLttoolbox';

/** `lemma¹<tag><tag>:form`, where the superscript numbers a homograph. */
const ANALYSIS_LINE = /^([\p{Ll}'’ʼ-]+)[¹²³⁰-⁹⁻]*<(\w+)>(?:<\w+>)*:([\p{Ll}'’ʼ-]+)$/gmu;
const INFLECTED_TAGS = ['n', 'adj', 'vblex', 'vbser', 'vbhaver', 'vbmod', 'vbdo', 'adv', 'det'];

export function readApertiumForms(analyzerPath: string): FormRow[] {
  return INFLECTED_TAGS.flatMap((tag) => {
    const listing = runLttoolbox('lt-paradigm', ['-a', '-e', 'enc', analyzerPath], `*<${tag}><*>\n`);
    const formsByLemma = new Map<string, Set<string>>();
    for (const [, lemma = '', firstTag, form = ''] of listing.matchAll(ANALYSIS_LINE)) {
      // A tag that the analyzer does not define matches every line.
      if (firstTag === tag) getOrCreate(formsByLemma, lemma, () => new Set()).add(form);
    }
    return Array.from(formsByLemma, ([lemma, forms]) => ({
      lemma,
      partOfSpeech: parsePartOfSpeech(tag),
      forms: [...forms],
    }));
  });
}
