/** A green PNG of 60 by 90 pixels. */
export const SAMPLE_IMAGE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAADwAAABaAQMAAADen6d2AAAAA1BMVEUvb2LVsksbAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEElEQVQokWNgGAWjYBQQBgADKgABXx0RmgAAAABJRU5ErkJggg==';

export function createImage(): Uint8Array {
  return Uint8Array.from(atob(SAMPLE_IMAGE_BASE64), (character) => character.charCodeAt(0));
}
