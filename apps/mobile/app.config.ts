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
      CFBundleTypeName: 'Ebook',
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

const APP_NAME = 'Glosa';
const BUNDLE_IDENTIFIER = 'app.glosa.reader';

/** The name that iOS shows for the document type, by interface language. */
const DOCUMENT_TYPE_NAMES = { en: 'E-book', pl: 'E-book', uk: 'Електронна книжка', cs: 'E-kniha' };

/** Expo's template and libraries declare these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'glosa',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(DOCUMENT_TYPE_NAMES).map(([language, documentTypeName]) => [
      language,
      { ios: { CFBundleDisplayName: APP_NAME, Ebook: documentTypeName }, android: { app_name: APP_NAME } },
    ]),
  ),
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: DOCUMENT_TYPE_PLIST_ENTRIES,
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    // A restored backup would give two phones one device id. The account restores the library instead.
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-background.png',
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    intentFilters: [OPEN_BOOK_INTENT_FILTER],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#111827' },
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(DOCUMENT_TYPE_NAMES), supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#2569BD' }],
  ],
};

export default config;
