import type { ImportTask } from '../importTask';
import { decodeBase64 } from './decodeBase64';
import { decodePercentEscapes } from './decodePercentEscapes';

// https://www.rfc-editor.org/rfc/rfc2397
const SCHEME = /^\s*data:/i;
const BASE64_HEADER = /;\s*base64\s*$/i;

export function isDataUrl(url: string): boolean {
  return SCHEME.test(url);
}

export function createSvgDataUrl(svg: string): string {
  return `data:image/svg+xml,${svg.replaceAll('%', '%25')}`;
}

export async function decodeDataUrl(url: string, task: ImportTask): Promise<Uint8Array> {
  const commaIndex = url.indexOf(',');
  const escapedData = url.slice(commaIndex + 1);
  // Base64 data is megabytes long and rarely has an escape, so a regular expression would scan it for nothing.
  const data = escapedData.includes('%') ? decodePercentEscapes(escapedData) : escapedData;
  const isBase64 = BASE64_HEADER.test(url.slice(0, commaIndex));
  return isBase64 ? decodeBase64(data, task) : new TextEncoder().encode(data);
}
