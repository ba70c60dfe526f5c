import JSZip from 'jszip';

/** A fixed timestamp gives equal input an equal file hash. */
const ENTRY_DATE = new Date('2020-01-01T00:00:00Z');

export function createZip(files: Record<string, string | Uint8Array>): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(files)) {
    const compression = path === 'mimetype' ? 'STORE' : 'DEFLATE';
    zip.file(path, content, { date: ENTRY_DATE, createFolders: false, compression });
  }
  return zip.generateAsync({ type: 'uint8array' });
}
