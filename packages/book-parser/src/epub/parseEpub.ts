import { openZipArchive, type ZipArchive } from '../archive/zipArchive';
import { hasExtension } from '../bookFile';
import { BookDraft } from '../content/bookDraft';
import { HtmlConverter } from '../html/htmlConverter';
import { getImageUrl, type ReferenceResolver } from '../html/references';
import { parseStylesheet, type Stylesheet } from '../html/stylesheet';
import { findElement, parseTree } from '../markup/elementTree';
import { type Attributes, parseMarkup } from '../markup/parseMarkup';
import type { ImportTask } from '../importTask';
import { checkEpubEncryption } from './checkEpubEncryption';
import { listCoverPaths } from './listCoverPaths';
import { readEpubMetadata } from './readEpubMetadata';
import { readEpubToc } from './readEpubToc';
import { readPackage } from './readPackage';
import { getAnchorKey, resolveHref } from './resolveHref';

const RASTER_MEDIA_TYPE = /^image\/(?!svg)/;
const MARKUP_MEDIA_TYPE = /html|xml|^text\/|^$/i;

async function readStylesheets(archive: ZipArchive, task: ImportTask): Promise<Map<string, Stylesheet>> {
  const stylesheets = new Map<string, Stylesheet>();
  for (const path of archive.paths.filter((entryPath) => hasExtension(entryPath, 'css'))) {
    stylesheets.set(path, parseStylesheet(new TextDecoder().decode(await archive.readBytes(path))));
    await task.yieldIfDue();
  }
  return stylesheets;
}

function resolveImagePath(archive: ZipArchive, basePath: string, attributes: Attributes): string | undefined {
  return resolveHref(archive, basePath, getImageUrl(attributes))?.path;
}

/** Outside the archive, an SVG cannot load the raster image that it wraps, so that image replaces it. */
async function readImage(archive: ZipArchive, path: string, task: ImportTask): Promise<Uint8Array> {
  const bytes = await archive.readBytes(path);
  if (!hasExtension(path, 'svg')) return bytes;
  const wrappedImage = findElement(await parseTree(bytes, 'xml', task), 'image');
  const wrappedPath = wrappedImage && resolveImagePath(archive, path, wrappedImage.attributes);
  return wrappedPath ? archive.readBytes(wrappedPath) : bytes;
}

function createResolver(
  archive: ZipArchive,
  path: string,
  stylesheets: Map<string, Stylesheet>,
): ReferenceResolver {
  return {
    getAnchorKey: (id) => getAnchorKey(path, id),
    resolveLink({ href }) {
      const target = resolveHref(archive, path, href);
      return target && getAnchorKey(target.path, target.fragment);
    },
    resolveImage: (attributes) => resolveImagePath(archive, path, attributes),
    resolveStylesheet: (href) => stylesheets.get(resolveHref(archive, path, href)?.path ?? ''),
  };
}

export async function parseEpub(bytes: Uint8Array, task: ImportTask): Promise<BookDraft> {
  const archive = await openZipArchive(bytes, task);
  await checkEpubEncryption(archive, task);
  const epubPackage = await readPackage(archive, task);
  const stylesheets = await readStylesheets(archive, task);
  const { spine, items, root } = epubPackage;

  const draft = new BookDraft();
  for (const [index, { path, mediaType }] of spine.entries()) {
    draft.addPageBreak();
    draft.addAnchor(getAnchorKey(path));
    if (RASTER_MEDIA_TYPE.test(mediaType)) {
      draft.addImage(path, '');
      continue;
    }
    if (!MARKUP_MEDIA_TYPE.test(mediaType)) continue;
    const converter = new HtmlConverter(draft, createResolver(archive, path, stylesheets));
    await parseMarkup(await archive.readBytes(path), 'html', converter, task, (fraction) =>
      task.setProgress((index + fraction) / spine.length),
    );
  }
  draft.missingPartCount = epubPackage.missingPartCount;
  draft.metadata = readEpubMetadata(root);
  draft.toc = await readEpubToc(archive, items, draft, task);
  draft.coverImageKeys = listCoverPaths(archive, epubPackage, draft);
  draft.readImage = (path) => readImage(archive, path, task);
  return draft;
}
