import { francAll } from 'franc-min';
import type { Block } from '../bookContent';

/** ISO 639-1 codes by the ISO 639-3 code that franc returns. */
// prettier-ignore
const DETECTABLE_LANGUAGES = new Map(Object.entries({
  arb: 'ar', azj: 'az', bel: 'be', ben: 'bn', bos: 'bs', bul: 'bg', ces: 'cs', cmn: 'zh', deu: 'de', ell: 'el',
  eng: 'en', fra: 'fr', hin: 'hi', hrv: 'hr', hun: 'hu', ind: 'id', ita: 'it', jpn: 'ja', kaz: 'kk', kor: 'ko',
  nld: 'nl', pes: 'fa', pol: 'pl', por: 'pt', ron: 'ro', rus: 'ru', spa: 'es', srp: 'sr', swe: 'sv', tha: 'th',
  tur: 'tr', ukr: 'uk', urd: 'ur', vie: 'vi',
}));

/** ISO 639-2 codes, and the country codes that FB2 editors write for Ukrainian and Czech. */
// prettier-ignore
const LANGUAGE_ALIASES = new Map(Object.entries({
  ara: 'ar', cat: 'ca', chi: 'zh', cz: 'cs', cze: 'cs', dan: 'da', dut: 'nl', fin: 'fi', fre: 'fr', ger: 'de',
  gre: 'el', heb: 'he', lat: 'la', nor: 'no', rum: 'ro', slk: 'sk', slo: 'sk', ua: 'uk', zho: 'zh',
}));

/** Samples avoid the front and back matter, which is often an English license. */
const SAMPLE_POSITIONS = [0.5, 0.3, 0.7];
const SAMPLE_LENGTH = 1_000;
const MIN_SAMPLE_LENGTH = 40;

function normalizeLanguageTag(tag: string): string {
  const [code = ''] = tag
    .trim()
    .toLowerCase()
    .split(/[^a-z]/, 1);
  return DETECTABLE_LANGUAGES.get(code) ?? LANGUAGE_ALIASES.get(code) ?? (code.length === 2 ? code : '');
}

function getSample(blocks: readonly Block[], position: number): string {
  const startIndex = Math.floor(blocks.length * position);
  let sample = '';
  for (let count = 0; count < blocks.length && sample.length < SAMPLE_LENGTH; count++) {
    sample += `${blocks[(startIndex + count) % blocks.length]?.text ?? ''} `;
  }
  return sample.slice(0, SAMPLE_LENGTH);
}

function detectLanguage(sample: string): string {
  const [bestMatch] = francAll(sample, {
    only: [...DETECTABLE_LANGUAGES.keys()],
    minLength: MIN_SAMPLE_LENGTH,
  });
  return DETECTABLE_LANGUAGES.get(bestMatch?.[0] ?? '') ?? '';
}

/**
 * Converters often write their own default as `tag`, so it is overruled when every sample is detected as one
 * other language. A language that franc does not know is never overruled.
 */
export function resolveLanguage(tag: string, blocks: readonly Block[]): string {
  const declaredLanguage = normalizeLanguageTag(tag);
  const samples = SAMPLE_POSITIONS.map((position) => getSample(blocks, position));
  if (declaredLanguage === '') {
    const [first = '', second, third] = samples.map(detectLanguage);
    return second && second === third ? second : first;
  }
  const [firstSample = '', ...otherSamples] = samples;
  const isVerifiable = [...DETECTABLE_LANGUAGES.values()].includes(declaredLanguage);
  if (!isVerifiable || firstSample.length < SAMPLE_LENGTH) return declaredLanguage;
  const language = detectLanguage(firstSample);
  if (language === '' || language === declaredLanguage) return declaredLanguage;
  return otherSamples.every((sample) => detectLanguage(sample) === language) ? language : declaredLanguage;
}
