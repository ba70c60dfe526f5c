import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import type { FontFace, FontVariant, Typeface } from '@glosa/page-layout';
import { create as parseFont, type Font } from 'fontkit';

export function openFont(typeface: Typeface, variant: FontVariant): Font {
  const path = createRequire(import.meta.url).resolve(
    `@expo-google-fonts/${typeface.toLowerCase()}/${variant}/${typeface}_${variant}.ttf`,
  );
  const font = parseFont(readFileSync(path));
  if ('fonts' in font) throw new TypeError(`${path} must hold one font, received a collection`);
  return font;
}

export function getMetricsPath(face: FontFace): string {
  return fileURLToPath(new URL(`../../packages/page-layout/metrics/${face}.generated.json`, import.meta.url));
}
