import type { ExpoConfig } from 'expo/config';

/** iOS has no type identifiers for these formats, so the app declares them. */
const IMPORTED_BOOK_TYPES = [
  { identifier: 'org.fictionbook.fb2', description: 'FictionBook', extension: 'fb2' },
  { identifier: 'com.amazon.mobi', description: 'Mobipocket', extension: 'mobi' },
];

/** "Open with Glosa" on iOS. The system passes a copy of the file, never the user's own. */
const DOCUMENT_TYPE_PLIST_ENTRIES = {
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'E-book',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: [
        'org.idpf.epub-container',
        'public.plain-text',
        'public.zip-archive',
        ...IMPORTED_BOOK_TYPES.map(({ identifier }) => identifier),
      ],
    },
  ],
  UTImportedTypeDeclarations: IMPORTED_BOOK_TYPES.map(({ identifier, description, extension }) => ({
    UTTypeIdentifier: identifier,
    UTTypeDescription: description,
    UTTypeConformsTo: ['public.data', 'public.content'],
    UTTypeTagSpecification: { 'public.filename-extension': [extension] },
  })),
};

const BOOK_MIME_TYPES = [
  'application/epub+zip',
  'application/x-fictionbook',
  'application/x-fictionbook+xml',
  'application/x-mobipocket-ebook',
  'application/x-zip-compressed',
  'application/x-zip-compressed-fb2',
  'application/zip',
  'text/plain',
  // Many Android apps report FB2 and MOBI files as this type.
  'application/octet-stream',
];

/** "Open with Glosa" on Android. It matches by MIME type, because a content URI need not have an extension. */
const OPEN_BOOK_INTENT_FILTER = {
  action: 'VIEW',
  category: ['DEFAULT'],
  data: BOOK_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
};

const config: ExpoConfig = {
  name: 'Glosa',
  slug: 'glosa',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  ios: { infoPlist: DOCUMENT_TYPE_PLIST_ENTRIES },
  android: { intentFilters: [OPEN_BOOK_INTENT_FILTER] },
};

export default config;
