import { getBookErrorMessageKey } from '../../../locales/getBookErrorMessageKey';
import type { Localization } from '../../../locales/localization';
import type { ImportOutcome } from '../../../services/books/importPickedFile';

export function describeImportOutcome(outcome: ImportOutcome, getText: Localization['getText']): string {
  switch (outcome.status) {
    case 'failed':
      return getText(getBookErrorMessageKey(outcome.errorCode));
    case 'incomplete':
      return getText('bookshelf.importing.incomplete', { count: outcome.missingPartCount });
    default:
      return getText(`bookshelf.importing.${outcome.status}`);
  }
}
