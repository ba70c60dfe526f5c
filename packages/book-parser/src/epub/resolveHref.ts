import type { ZipArchive } from '../archive/zipArchive';
import { decodePercentEscapes } from '../encoding/decodePercentEscapes';

interface EntryReference {
  path: string;
  /** Empty for a reference to the whole entry. */
  fragment: string;
}

function joinPath(basePath: string, relativePath: string): string {
  if (relativePath === '') return basePath;
  const segments = relativePath.startsWith('/') ? [] : basePath.split('/').slice(0, -1);
  for (const segment of relativePath.replaceAll('\\', '/').split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '.' && segment !== '') segments.push(segment);
  }
  return segments.join('/');
}

/** Resolves `href` against the entry at `basePath`. Returns undefined if the archive has no such entry. */
export function resolveHref(
  archive: ZipArchive,
  basePath: string,
  href: string | undefined,
): EntryReference | undefined {
  if (!href) return undefined;
  const [relativePath = '', fragment = ''] = href.trim().split('#', 2);
  const path =
    archive.findPath(joinPath(basePath, decodePercentEscapes(relativePath))) ??
    archive.findPath(joinPath(basePath, relativePath));
  return path === undefined ? undefined : { path, fragment: decodePercentEscapes(fragment) };
}

export function getAnchorKey(path: string, fragment = ''): string {
  return `${path}#${fragment}`;
}
