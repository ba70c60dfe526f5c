import type { ZipArchive } from '../archive/zipArchive';
import { BookParseError } from '../bookParseError';
import { findElement, findElements, parseTree, type TreeElement } from '../markup/elementTree';
import type { ImportTask } from '../importTask';
import { resolveHref } from './resolveHref';

export interface ManifestItem {
  id: string;
  path: string;
  mediaType: string;
  properties: string;
}

/** The package document, without items that the archive lacks: https://www.w3.org/TR/epub-33/#sec-package-doc */
export interface EpubPackage {
  path: string;
  root: TreeElement;
  items: ManifestItem[];
  spine: ManifestItem[];
}

async function findPackagePath(archive: ZipArchive, task: ImportTask): Promise<string> {
  const containerPath = archive.findPath('META-INF/container.xml');
  const container = containerPath
    ? await parseTree(await archive.readBytes(containerPath), 'xml', task)
    : undefined;
  const path =
    resolveHref(archive, '', findElement(container, 'rootfile')?.attributes['full-path'])?.path ??
    // An EPUB that was unpacked and zipped again often has its files inside one more directory.
    archive.paths.find((entryPath) => /(?:^|\/)[^./][^/]*\.opf$/i.test(entryPath));
  if (path === undefined) throw new BookParseError('corrupt_book', 'The EPUB has no package document');
  return path;
}

/** Stands in for a spine that names no entry of the archive. */
function listDocuments(archive: ZipArchive): ManifestItem[] {
  const paths = archive.paths.filter((path) => /\.x?html?$/i.test(path)).sort();
  return paths.map((path) => ({ id: path, path, mediaType: 'text/html', properties: '' }));
}

export async function readPackage(archive: ZipArchive, task: ImportTask): Promise<EpubPackage> {
  const packagePath = await findPackagePath(archive, task);
  const root = await parseTree(await archive.readBytes(packagePath), 'xml', task);
  const itemsById = new Map<string | undefined, ManifestItem>();
  for (const { attributes } of findElements(findElement(root, 'manifest'), 'item')) {
    const { id = '', href, 'media-type': mediaType = '', properties = '' } = attributes;
    const path = resolveHref(archive, packagePath, href)?.path;
    if (path !== undefined) itemsById.set(id, { id, path, mediaType, properties });
    if (task.isYieldDue) await task.yieldThread();
  }
  const spine = findElements(root, 'itemref').flatMap(
    ({ attributes }) => itemsById.get(attributes.idref) ?? [],
  );
  return {
    path: packagePath,
    root,
    items: [...itemsById.values()],
    spine: spine.length > 0 ? [...new Set(spine)] : listDocuments(archive),
  };
}
