import type { ZipArchive } from '../archive/zipArchive';
import { BookParseError } from '../bookParseError';
import { findElement, findElements, parseTree } from '../markup/elementTree';
import type { ImportTask } from '../importTask';
import { resolveHref } from './resolveHref';

const FONT_OBFUSCATION_ALGORITHMS = ['http://www.idpf.org/2008/embedding', 'http://ns.adobe.com/pdf/enc#RC'];
const FONT_PATH = /\.(?:otf|ttf|ttc|woff2?)$/i;

/** Throws `drm_protected` if anything other than a font is encrypted. */
export async function checkEpubEncryption(archive: ZipArchive, task: ImportTask): Promise<void> {
  const encryptionPath = archive.paths.find((path) => path.toLowerCase().endsWith('meta-inf/encryption.xml'));
  if (encryptionPath === undefined) return;
  const root = await parseTree(await archive.readBytes(encryptionPath), 'xml', task);
  for (const encryptedData of findElements(root, 'encrypteddata')) {
    const algorithm = findElement(encryptedData, 'encryptionmethod')?.attributes.algorithm ?? '';
    const uri = findElement(encryptedData, 'cipherreference')?.attributes.uri ?? '';
    const isFont = FONT_OBFUSCATION_ALGORITHMS.includes(algorithm) || FONT_PATH.test(uri);
    // The URI is relative to the parent of META-INF.
    if (!isFont && resolveHref(archive, encryptionPath, `../${uri}`)) {
      throw new BookParseError('drm_protected', `Entry "${uri}" is encrypted with "${algorithm}"`);
    }
  }
}
