import type { Localization } from '../../../locales/localization';
import type { ImportOutcome } from '../../../services/books/importPickedFile';
import type { ImportReport } from '../../../stores/importStore';
import type { Toast } from '../../../stores/toastStore';
import { describeImportOutcome } from './describeImportOutcome';

export interface ImportFeedback {
  toast?: Toast;
  bookIdToOpen?: string;
  showsSummary?: boolean;
}

function getOutcomeFeedback(
  outcome: ImportOutcome,
  getText: Localization['getText'],
  expectedBookId: string | undefined,
): ImportFeedback {
  const message = describeImportOutcome(outcome, getText);
  if (outcome.status === 'failed' || outcome.status === 'incomplete')
    return { toast: { message, isError: true } };
  if (outcome.status === 'duplicate') return { toast: { message }, bookIdToOpen: outcome.book.id };
  if (expectedBookId === undefined) return { toast: { message } };
  if (expectedBookId === outcome.book.id) return { bookIdToOpen: expectedBookId };
  return { toast: { message: getText('bookshelf.missingFile.differentFile') } };
}

/** `expectedBookId` is the book whose file the user was asked for. */
export function getImportFeedback(
  { outcomes, isCanceled }: ImportReport,
  getText: Localization['getText'],
  expectedBookId?: string,
): ImportFeedback {
  const [firstOutcome] = outcomes;
  if (!firstOutcome) return { toast: { message: getText('bookshelf.importing.canceled') } };
  if (isCanceled) return { showsSummary: true };
  if (outcomes.length === 1) return getOutcomeFeedback(firstOutcome, getText, expectedBookId);
  if (outcomes.some(({ status }) => status !== 'added')) return { showsSummary: true };
  return { toast: { message: getText('bookshelf.importing.addedCount', { count: outcomes.length }) } };
}
