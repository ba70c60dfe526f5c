import { OBJECT_REPLACEMENT_CHARACTER, type StyledRun } from '@glosa/book-parser';
import fc from 'fast-check';
import { TYPEFACES } from '../src';
import { createImage, type BlockContent } from './sections';

const COMMON_WORDS =
  'a the of house, “waited” office extraordinary mother-in-law late—nobody Zażółć п’ять доро́га';

const wordArbitrary = fc.oneof(
  { weight: 30, arbitrary: fc.constantFrom(...COMMON_WORDS.split(' ')) },
  { weight: 6, arbitrary: fc.stringMatching(/^[A-Za-z0-9.,;!?()/-]{1,14}$/) },
  { weight: 1, arbitrary: fc.integer({ min: 20, max: 450 }).map((length) => 'W'.repeat(length)) },
  { weight: 1, arbitrary: fc.constantFrom('😀', '§', '☞', '1\u00A0000') },
);

function createTextArbitrary(maxWordCount: number): fc.Arbitrary<string> {
  return fc
    .array(wordArbitrary, { minLength: 1, maxLength: maxWordCount, size: 'max' })
    .map((words) => words.join(' '));
}

function createRunsArbitrary(text: string): fc.Arbitrary<StyledRun[]> {
  const styleArbitrary = fc.constantFrom({ isItalic: true }, { isBold: true }, { script: 'super' as const });
  return fc
    .tuple(fc.uniqueArray(fc.nat(text.length), { maxLength: 6 }), styleArbitrary)
    .map(([offsets, style]) =>
      offsets
        .sort((first, second) => first - second)
        .flatMap((end, index) => (index % 2 === 1 ? { start: offsets[index - 1], end, ...style } : [])),
    );
}

const textBlockArbitrary = fc
  .array(createTextArbitrary(50), { minLength: 1, maxLength: 3 })
  .map((lines) => lines.join('\n'))
  .chain((text) =>
    fc.record({
      type: fc.constantFrom('paragraph', 'paragraph', 'verse', 'quote', 'heading'),
      text: fc.constant(text),
      runs: createRunsArbitrary(text),
      align: fc.constantFrom(undefined, undefined, 'center', 'right'),
    }),
  );

const listItemArbitrary = fc.record({
  type: fc.constant('listItem'),
  text: createTextArbitrary(20),
  level: fc.integer({ min: 1, max: 9 }),
  marker: fc.constantFrom('•', '7.', '128.'),
});

const tableArbitrary = fc
  .array(fc.array(createTextArbitrary(12), { minLength: 1, maxLength: 3 }), { minLength: 1, maxLength: 4 })
  .map((rows): BlockContent => ({ type: 'table', text: rows.map((cells) => cells.join('\t')).join('\n') }));

const imageSizeArbitrary = fc.integer({ min: 1, max: 4000 });

export const blocksArbitrary: fc.Arbitrary<BlockContent[]> = fc.array(
  fc.oneof(
    { weight: 6, arbitrary: textBlockArbitrary },
    listItemArbitrary,
    tableArbitrary,
    fc.tuple(imageSizeArbitrary, imageSizeArbitrary).map(([width, height]) => createImage(width, height)),
    fc.constant({ type: 'separator', text: OBJECT_REPLACEMENT_CHARACTER }),
  ),
  { minLength: 1, maxLength: 10 },
);

export const optionsArbitrary = fc.record({
  width: fc.integer({ min: 240, max: 700 }),
  height: fc.integer({ min: 160, max: 1100 }),
  typeface: fc.constantFrom(...TYPEFACES),
  fontSize: fc.integer({ min: 12, max: 32 }),
  lineSpacing: fc.constantFrom(1.2, 1.55, 2),
  isJustified: fc.boolean(),
  pixelDensity: fc.constantFrom(1, 2, 2.625, 3),
});
