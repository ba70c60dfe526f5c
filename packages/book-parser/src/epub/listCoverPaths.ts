import type { ZipArchive } from '../archive/zipArchive';
import type { BookDraft } from '../content/bookDraft';
import { findElement, findElements, hasToken } from '../markup/elementTree';
import type { EpubPackage } from './readPackage';
import { getAnchorKey, resolveHref } from './resolveHref';

/** Lists the entries that may be the cover, from the explicit declarations down to conventions. */
export function listCoverPaths(
  archive: ZipArchive,
  { path, root, items }: EpubPackage,
  draft: BookDraft,
): string[] {
  const findImageAt = (offset: number | undefined): string | undefined =>
    draft.images.find(({ blockIndex }) => draft.builder.blocks[blockIndex]?.offset === offset)?.imageKey;

  const coverMeta = findElements(findElement(root, 'metadata'), 'meta').find(
    ({ attributes }) => attributes.name === 'cover',
  );
  const coverReference = findElements(root, 'reference').find(
    ({ attributes }) => attributes.type === 'cover',
  );
  const declaredPaths = [
    items.find((item) => hasToken(item.properties, 'cover-image'))?.path,
    items.find((item) => item.id === coverMeta?.attributes.content)?.path,
    resolveHref(archive, path, coverMeta?.attributes.content)?.path,
    resolveHref(archive, path, coverReference?.attributes.href)?.path,
  ].filter((declaredPath) => declaredPath !== undefined);

  return [
    // A declared cover can be an XHTML or SVG page that wraps the image.
    ...declaredPaths.map(
      (declaredPath) => findImageAt(draft.anchors.get(getAnchorKey(declaredPath))?.offset) ?? declaredPath,
    ),
    items.find((item) => item.mediaType.startsWith('image/') && /(?:^|\/)cover[^/]*$/i.test(item.path))?.path,
    findImageAt(0),
  ].filter((coverPath) => coverPath !== undefined);
}
