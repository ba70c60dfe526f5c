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
  /** The number of spine items that the archive lacks. */
  missingPartCount: number;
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

function countUnlistedDocuments(documents: readonly ManifestItem[], items: readonly ManifestItem[]): number {
  const listedPaths = new Set(items.map((item) => item.path));
  return documents.filter(({ path }) => !listedPaths.has(path)).length;
}

export async function readPackage(archive: ZipArchive, task: ImportTask): Promise<EpubPackage> {
  const packagePath = await findPackagePath(archive, task);
  const root = await parseTree(await archive.readBytes(packagePath), 'xml', task);
  const itemsById = new Map<string | undefined, ManifestItem>();
  const missingIds = new Set<string | undefined>();
  for (const { attributes } of findElements(findElement(root, 'manifest'), 'item')) {
    const { id = '', href, 'media-type': mediaType = '', properties = '' } = attributes;
    const path = resolveHref(archive, packagePath, href)?.path;
    if (path === undefined) missingIds.add(id);
    else itemsById.set(id, { id, path, mediaType, properties });
    if (task.isYieldDue) await task.yieldThread();
  }
  const items = [...itemsById.values()];
  const spineIds = [...new Set(findElements(root, 'itemref').map(({ attributes }) => attributes.idref))];
  const declaredSpine = spineIds.flatMap((id) => itemsById.get(id) ?? []);
  const spine = declaredSpine.length > 0 ? declaredSpine : listDocuments(archive);
  const missingItemCount = spineIds.filter((id) => missingIds.has(id) && !itemsById.has(id)).length;
  // A document that the manifest does not list is taken to be a missing item under another name.
  const missingPartCount = Math.max(missingItemCount - countUnlistedDocuments(spine, items), 0);
  return { path: packagePath, root, items, spine, missingPartCount };
}
