import type { MessageKey } from '../../locales/messages';

/** Names and license identifiers are not translated. The lexicon's rows follow data/lexicon/NOTICE.md. */
export type Credit = [name: string, authors: string, license: string];

interface CreditGroup {
  titleKey: MessageKey;
  credits: Credit[];
}

/** Returns the page with the text of the first SPDX identifier in `license`. */
export function getLicenseUrl(license: string): string {
  return `https://spdx.org/licenses/${license.replace(/,.*/, '')}.html`;
}

export const CREDIT_GROUPS: CreditGroup[] = [
  {
    titleKey: 'settings.about.dictionaries',
    credits: [
      ['WikDict', 'Wiktionary contributors, DBnary, Karl Bartel, FreeDict', 'CC-BY-SA-3.0'],
      ['FreeDict', 'FreeDict contributors', 'GPL-2.0-or-later'],
      ['FreeDict eng-pol', 'Tadeusz Piotrowski, Zygmunt Saloni, Piotr Bański', 'GPL-3.0-or-later'],
      ['FreeDict eng-deu', 'Frank Richter (Ding), Einhard Leichtfuß', 'GPL-3.0, AGPL-3.0'],
      ['Mueller 7', 'V. K. Mueller, S. Starostin, E. S. Cymbalyuk', 'GPL-2.0-or-later'],
      [
        'Apertium',
        'Apertium contributors, Universitat d’Alacant, Prompsit, Eleka, Hèctor Alòs i Font, Francis M. Tyers, John Lyell, Grzegorz Kulik',
        'GPL-2.0, GPL-3.0',
      ],
    ],
  },
  {
    titleKey: 'settings.about.wordForms',
    credits: [
      ['WordNet 3.0', '© 2006 Princeton University', 'WordNet'],
      ['german-pos-dict', 'LanguageTool', 'CC-BY-SA-4.0'],
      ['FrequencyWords', 'Hermit Dave', 'CC-BY-SA-4.0'],
      ['Wiktionary', 'Wiktionary contributors, Matthias Buchmeier', 'CC-BY-SA-3.0'],
      ['Hunspell', 'dictionary-en, -pl, -uk, -cs, -de, -es, -it, -fr', 'GPL-3.0, GPL-2.0, MPL-2.0, MIT, BSD'],
    ],
  },
  {
    titleKey: 'settings.about.hyphenation',
    credits: [
      ['hyph-en-us', 'Gerard D.C. Kuiken', 'FSFAP-no-warranty-disclaimer'],
      ['hyph-pl', 'Hanna Kołodziejska, Bogusław Jackowski, Marek Ryćko', 'MIT'],
      ['hyph-uk', 'Maksym Polyakov', 'MIT'],
      [
        'hyph-de-1996',
        'Stephan Hennig, Werner Lemberg, Günter Milde, Sander van Geloven, Georg Pfeiffer, Gisbert W. Selke, Tobias Wendorf, Keno Wehr',
        'MIT',
      ],
      ['hyph-es', 'Javier Bezos, CervanTeX', 'MIT'],
      ['hyph-it', 'Claudio Beccari', 'MIT'],
      ['hyph-fr', 'Daniel Flipo, Bernard Gaulle, Arthur Reutenauer', 'MIT'],
    ],
  },
  {
    titleKey: 'settings.about.fonts',
    credits: [
      ['Inter', '© 2020 The Inter Project Authors', 'OFL-1.1'],
      ['Literata', '© 2017 The Literata Project Authors', 'OFL-1.1'],
      ['Ionicons', 'Ionic', 'MIT'],
    ],
  },
  {
    titleKey: 'settings.about.software',
    credits: [
      ['React, React Native', 'Meta Platforms, Inc.', 'MIT'],
      ['Expo', '650 Industries, Inc.', 'MIT'],
      ['React Navigation', 'React Navigation Contributors', 'MIT'],
      ['Reanimated, Worklets, Gesture Handler, Screens, SVG', 'Software Mansion, Horcrux', 'MIT'],
      ['Async Storage, NetInfo, Slider, Modal', 'React Native Community, Facebook, Inc.', 'MIT'],
      ['Safe Area Context', 'Th3rd Wave', 'MIT'],
      ['Swipe List View', 'Jesse Sessler', 'MIT'],
      ['React Hook Form', 'Beier Luo', 'MIT'],
      ['TanStack Query', 'Tanner Linsley', 'MIT'],
      ['async-mutex', 'Christian Speckner', 'MIT'],
      ['buffer', 'Feross Aboukhadijeh', 'MIT'],
      ['chardet', 'Dmitry Shirokov', 'MIT'],
      ['date-fns', 'Sasha Koss, Lesha Koss', 'MIT'],
      ['franc', 'Titus Wormer', 'MIT'],
      ['htmlparser2', 'Chris Winberry', 'MIT'],
      ['hyphen', 'Yevhen Tiurin', 'ISC'],
      ['i18n-js', 'Nando Vieira', 'MIT'],
      ['iconv-lite', 'Alexander Shtuchkin', 'MIT'],
      ['image-meta', 'Pooya Parsa', 'MIT'],
      ['JSZip', 'Stuart Knightley, David Duponchel, Franz Buchinger, António Afonso', 'MIT'],
      ['make-plural', 'Eemeli Aro', 'Unicode-DFS-2016'],
      ['Papa Parse', 'Matthew Holt', 'MIT'],
      ['string_decoder', 'Node.js contributors', 'MIT'],
      ['ts-fsrs', 'Open Spaced Repetition', 'MIT'],
      ['use-debounce', 'Nikita Mostovoy', 'MIT'],
      ['uuid', 'Robert Kieffer', 'MIT'],
      ['Zod', 'Colin McDonnell', 'MIT'],
      ['Zustand', 'Paul Henschel', 'MIT'],
    ],
  },
];
