/// <reference types="expo/types/metro-require" />
/* eslint-disable @typescript-eslint/no-require-imports --
   Metro evaluates a module on its first `require`. Imports would evaluate 1.6 MB of tables at startup. */
import {
  getTextMeasurer,
  type FontFace,
  type FontMetrics,
  type Hyphenator,
  type Typeface,
} from '@glosa/page-layout';

export const PAGE_TYPEFACES = { serif: 'Literata', sans: 'Inter' } as const;

const METRICS_LOADERS: Record<FontFace, () => FontMetrics> = {
  Literata_400Regular: () =>
    require<FontMetrics>('@glosa/page-layout/metrics/Literata_400Regular.generated.json'),
  Literata_400Regular_Italic: () =>
    require<FontMetrics>('@glosa/page-layout/metrics/Literata_400Regular_Italic.generated.json'),
  Literata_600SemiBold: () =>
    require<FontMetrics>('@glosa/page-layout/metrics/Literata_600SemiBold.generated.json'),
  Literata_600SemiBold_Italic: () =>
    require<FontMetrics>('@glosa/page-layout/metrics/Literata_600SemiBold_Italic.generated.json'),
  Inter_400Regular: () => require<FontMetrics>('@glosa/page-layout/metrics/Inter_400Regular.generated.json'),
  Inter_400Regular_Italic: () =>
    require<FontMetrics>('@glosa/page-layout/metrics/Inter_400Regular_Italic.generated.json'),
  Inter_600SemiBold: () =>
    require<FontMetrics>('@glosa/page-layout/metrics/Inter_600SemiBold.generated.json'),
  Inter_600SemiBold_Italic: () =>
    require<FontMetrics>('@glosa/page-layout/metrics/Inter_600SemiBold_Italic.generated.json'),
};

interface HyphenationModule {
  hyphenateSync: Hyphenator;
}

/** Czech is absent, because its patterns are licensed under the GPL. */
const HYPHENATION_LOADERS: Partial<Record<string, () => HyphenationModule>> = {
  en: () => require<HyphenationModule>('hyphen/en'),
  pl: () => require<HyphenationModule>('hyphen/pl'),
  uk: () => require<HyphenationModule>('hyphen/uk'),
  de: () => require<HyphenationModule>('hyphen/de'),
  es: () => require<HyphenationModule>('hyphen/es'),
  it: () => require<HyphenationModule>('hyphen/it'),
  fr: () => require<HyphenationModule>('hyphen/fr'),
};

export function loadFontMetrics(face: FontFace): FontMetrics {
  return METRICS_LOADERS[face]();
}

/** The patterns load when the first word is hyphenated. */
export function createHyphenator(language: string): Hyphenator | null {
  const loadHyphenation = HYPHENATION_LOADERS[language];
  return loadHyphenation ? (word) => loadHyphenation().hyphenateSync(word) : null;
}

/** Loads and indexes the tables that nearly every chapter needs: the text, italic and heading faces, and the patterns. */
export function preloadLayoutResources(typeface: Typeface, language: string): void {
  for (const variant of ['400Regular', '400Regular_Italic', '600SemiBold'] as const) {
    getTextMeasurer(loadFontMetrics(`${typeface}_${variant}`));
  }
  HYPHENATION_LOADERS[language]?.();
}
