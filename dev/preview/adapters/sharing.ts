import type { SharedFile } from '@glosa/mobile/src/services/dependencies';

/** Downloads the file. */
export function shareFile({ uri, fileName }: SharedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  return Promise.resolve();
}
