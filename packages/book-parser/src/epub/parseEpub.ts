import { openZipArchive, type ZipArchive } from '../archive/zipArchive';
import { BookDraft } from '../content/bookDraft';
import { HtmlConverter, type ReferenceResolver } from '../html/htmlConverter';
import { parseStylesheet, type Stylesheet } from '../html/stylesheet';
import { parseMarkup } from '../markup/parseMarkup';
import type { ParseTask } from '../parseTask';
import { checkEpubEncryption } from './checkEpubEncryption';
import { listCoverPaths } from './listCoverPaths';
import { readEpubMetadata } from './readEpubMetadata';
import { readEpubToc } from './readEpubToc';
import { readPackage } from './readPackage';
import { getAnchorKey, resolveHref } from './resolveHref';

const RASTER_MEDIA_TYPE = /^image\/(?!svg)/;

async function readStylesheets(archive: ZipArchive, task: ParseTask): Promise<Map<string, Stylesheet>> {
  const stylesheets = new Map<string, Stylesheet>();
  for (const path of archive.paths.filter((entryPath) => entryPath.toLowerCase().endsWith('.css'))) {
    stylesheets.set(path, parseStylesheet(new TextDecoder().decode(await archive.readBytes(path))));
    await task.yieldIfDue();
  }
  return stylesheets;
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
    resolveImage: (attributes) =>
      resolveHref(archive, path, attributes.src ?? attributes['xlink:href'] ?? attributes.href)?.path,
    resolveStylesheet: (href) => stylesheets.get(resolveHref(archive, path, href)?.path ?? ''),
  };
}

export async function parseEpub(bytes: Uint8Array, task: ParseTask): Promise<BookDraft> {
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
    const converter = new HtmlConverter(draft, createResolver(archive, path, stylesheets));
    await parseMarkup(await archive.readBytes(path), 'html', converter, task, (fraction) =>
      task.setProgress((index + fraction) / spine.length),
    );
  }
  draft.metadata = readEpubMetadata(root);
  draft.toc = await readEpubToc(archive, items, draft, task);
  draft.coverImageKeys = listCoverPaths(archive, epubPackage, draft);
  draft.readImage = (path) => archive.readBytes(path);
  return draft;
}
