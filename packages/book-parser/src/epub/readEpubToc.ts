import type { ZipArchive } from '../archive/zipArchive';
import type { BookDraft, PendingTocEntry } from '../content/bookDraft';
import {
  findElement,
  findElements,
  getText,
  hasToken,
  parseTree,
  type TreeElement,
} from '../markup/elementTree';
import type { MarkupSyntax } from '../markup/parseMarkup';
import type { ImportTask } from '../importTask';
import type { ManifestItem } from './readPackage';
import { getAnchorKey, resolveHref } from './resolveHref';

interface TocFormat {
  syntax: MarkupSyntax;
  entryName: string;
  isTocItem(item: ManifestItem): boolean;
  findList(root: TreeElement): TreeElement | undefined;
  readEntry(entry: TreeElement): { title: string; href: string | undefined };
}

const NAVIGATION_DOCUMENT: TocFormat = {
  syntax: 'html',
  entryName: 'li',
  isTocItem: (item) => hasToken(item.properties, 'nav'),
  findList(root) {
    const lists = findElements(root, 'nav');
    return lists.find(({ attributes }) => hasToken(attributes['epub:type'], 'toc')) ?? lists[0];
  },
  readEntry(entry) {
    const children = entry.children.filter(
      (child) => typeof child === 'string' || !/^[ou]l$/.test(child.name),
    );
    const label = { ...entry, children };
    return { title: getText(label), href: findElement(label, 'a')?.attributes.href };
  },
};

const NCX: TocFormat = {
  syntax: 'xml',
  entryName: 'navpoint',
  isTocItem: (item) => item.mediaType === 'application/x-dtbncx+xml' || item.path.endsWith('.ncx'),
  findList: (root) => findElement(root, 'navmap'),
  readEntry: (entry) => ({
    title: getText(findElement(entry, 'text')),
    href: findElement(entry, 'content')?.attributes.src,
  }),
};

/** Reads the navigation document, or else the NCX. Call it after the text has defined the anchors. */
export async function readEpubToc(
  archive: ZipArchive,
  items: readonly ManifestItem[],
  { anchors }: BookDraft,
  task: ImportTask,
): Promise<PendingTocEntry[]> {
  for (const format of [NAVIGATION_DOCUMENT, NCX]) {
    const tocItem = items.find((item) => format.isTocItem(item));
    if (!tocItem) continue;
    const entries: PendingTocEntry[] = [];
    const addEntries = async (list: TreeElement | undefined, depth: number): Promise<void> => {
      for (const element of findElements(list, format.entryName)) {
        const { title, href } = format.readEntry(element);
        const target = resolveHref(archive, tocItem.path, href);
        const anchor =
          target &&
          (anchors.get(getAnchorKey(target.path, target.fragment)) ?? anchors.get(getAnchorKey(target.path)));
        entries.push({ title, depth, offset: anchor?.offset });
        if (task.isYieldDue) await task.yieldThread();
        await addEntries(element, depth + 1);
      }
    };
    const root = await parseTree(await archive.readBytes(tocItem.path), format.syntax, task);
    await addEntries(format.findList(root), 0);
    if (entries.some((entry) => entry.offset !== undefined)) return entries;
  }
  return [];
}
