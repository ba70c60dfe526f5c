import type { ExpoConfig } from 'expo/config';

/** iOS has no type identifiers for these formats, so the app declares them. */
const IMPORTED_BOOK_TYPES = [
  { identifier: 'org.fictionbook.fb2', description: 'FictionBook', extension: 'fb2' },
  { identifier: 'com.amazon.mobi', description: 'Mobipocket', extension: 'mobi' },
];

/** iOS looks up this value as a key in each language's InfoPlist.strings. */
const DOCUMENT_TYPE_NAME_KEY = 'Ebook';

/** "Open with Glosa" on iOS. The system passes a copy of the file, never the user's own. */
const DOCUMENT_TYPE_PLIST_ENTRIES = {
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: DOCUMENT_TYPE_NAME_KEY,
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
  'android.permission.ACCESS_WIFI_STATE',
  // Push messages and launcher badges, from the dependencies of expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// Fails the build, because a release bundle with any other address throws in `parseApiUrl` at launch.
const apiUrl = String(process.env.EXPO_PUBLIC_API_URL);
if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release build, received ${apiUrl}`);
}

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
      {
        ios: { CFBundleDisplayName: APP_NAME, [DOCUMENT_TYPE_NAME_KEY]: documentTypeName },
        android: { app_name: APP_NAME },
      },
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
    './plugins/withSingleIntentDelivery',
    // Mods run in reverse order, so this one runs after that of expo-notifications.
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#2569BD' }],
  ],
};

export default config;
