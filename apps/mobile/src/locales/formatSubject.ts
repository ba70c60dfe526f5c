import { catalog } from './en/catalog';
import type { Localization } from './localization';

function isBundledSubject(subject: string): subject is keyof typeof catalog.subjects {
  return Object.keys(catalog.subjects).includes(subject);
}

/** Translates a subject of the bundled books. An operator's own subject stays as it is. */
export function formatSubject(subject: string, getText: Localization['getText']): string {
  return isBundledSubject(subject) ? getText(`catalog.subjects.${subject}`) : subject;
}
