import { OfflineDictionaryError } from '@glosa/translator';
import type { DictionaryDownload } from '../stores/dictionaryDownloadStore';
import { getErrorMessageKey } from './getErrorMessageKey';
import type { Localization } from './localization';
import type { MessageKey } from './messages';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Rounds up to a tenth of a megabyte. */
export function formatFileSize(byteCount: number, { getText }: Localization): string {
  return getText('offlineDictionaries.megabytes', {
    size: Math.ceil((byteCount * 10) / BYTES_PER_MEGABYTE) / 10,
  });
}

export function formatDownloadStatus({ progress }: DictionaryDownload, localization: Localization): string {
  if (!progress) return localization.getText('offlineDictionaries.preparing');
  return localization.getText('offlineDictionaries.progress', {
    percent: localization.formatPercent(progress.percent),
    size: formatFileSize(progress.totalByteCount, localization),
  });
}

export function getDownloadErrorMessageKey(error: unknown): MessageKey {
  if (!(error instanceof OfflineDictionaryError)) return getErrorMessageKey(error);
  return `offlineDictionaries.errors.${error.code === 'unsupported_format' ? 'appOutdated' : 'damaged'}`;
}
