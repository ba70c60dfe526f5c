import type { Language } from '@glosa/domain';

export type Unsubscribe = () => void;

export interface ReadOnlyFile {
  /** Synchronous. Returns fewer than `byteCount` bytes at the end of the file. */
  readRange: (offset: number, byteCount: number) => Uint8Array;
  close: () => void;
}

/** Paths are relative to the app's document directory, which an iOS update can move. */
export interface FileStorage {
  readText: (path: string) => Promise<string>;
  readBytes: (path: string) => Promise<Uint8Array>;
  openFile: (path: string) => Promise<ReadOnlyFile>;
  hasFile: (path: string) => Promise<boolean>;
  /** Creates missing parent directories. */
  writeFile: (path: string, content: string | Uint8Array) => Promise<void>;
  /** Returns the names of the direct children, or none when the directory is missing. */
  listDirectory: (path: string) => Promise<string[]>;
  /** Does nothing when the directory is missing. */
  deleteDirectory: (path: string) => Promise<void>;
  /** Returns a URI that an image view can load. */
  getUri: (path: string) => string;
}

export interface RecordScope {
  userId: string;
  type: string;
}

/** One JSON document a record. Writes take effect in call order. */
export interface RecordStorage {
  /** Returns at most `limit` documents whose ids sort after `afterId`, in id order. */
  readRecords: (scope: RecordScope, afterId: string, limit: number) => Promise<string[]>;
  /** Writes all of `records` or none. */
  writeRecords: (scope: RecordScope, records: { id: string }[]) => Promise<void>;
  deleteRecord: (scope: RecordScope, id: string) => Promise<void>;
  deleteUserRecords: (userId: string) => Promise<void>;
}

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage extends SecureStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiRemove: (keys: string[]) => Promise<void>;
}

export interface PickedFile {
  fileName: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the temporary copy that the system made of the file, if it made one. */
  deleteCopy: () => void;
}

export interface DocumentPicker {
  /** Returns no files when the user cancels. */
  pickFiles: () => Promise<PickedFile[]>;
}

export interface IncomingFileListener {
  onFile: (file: PickedFile) => void;
  /** Receives the error of a file that is too large or cannot be read. */
  onError: (error: unknown) => void;
}

export interface SharedFile {
  /** From `FileStorage.getUri`. */
  uri: string;
  fileName: string;
  mimeType: string;
}

export type SpeechOutcome = 'finished' | 'stopped' | 'voiceMissing';

export interface Speech {
  /** Stops any current utterance, and resolves when this one ends. A `rate` of 1 is the normal speed. */
  speakText: (text: string, language: Language, rate?: number) => Promise<SpeechOutcome>;
  stopSpeaking: () => Promise<void>;
}

/** A local time on the 24-hour clock. */
export interface TimeOfDay {
  hour: number;
  minute: number;
}

export interface ReminderText {
  title: string;
  body: string;
  /** The name of the reminder's channel in Android's notification settings. */
  channelName: string;
}

/** Local notifications only. */
export interface Notifications {
  /** Prompts if the user has not decided yet, and returns whether notifications are allowed. */
  requestPermission: (channelName: string) => Promise<boolean>;
  /** Replaces the scheduled reminder. */
  scheduleDailyReminder: (time: TimeOfDay, text: ReminderText) => Promise<void>;
  cancelDailyReminder: () => Promise<void>;
}

/** Everything that differs off the phone. The phone entry, the browser preview and tests each pass their own. */
export interface AppDependencies {
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  fileStorage: FileStorage;
  recordStorage: RecordStorage;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  documentPicker: DocumentPicker;
  /** "Open with Glosa". The first listener also receives the file that started the app. */
  subscribeToIncomingFiles: (listener: IncomingFileListener) => Unsubscribe;
  /** Opens the share sheet, and resolves when it closes, also if the user cancels. */
  shareFile: (file: SharedFile) => Promise<void>;
  speech: Speech;
  notifications: Notifications;
  /** Milliseconds since the Unix epoch. */
  getCurrentTime: () => number;
  /** A random UUID. */
  createId: () => string;
  /** The SHA-256 digest in hexadecimal. */
  hashBytes: (bytes: Uint8Array) => Promise<string>;
  /** A hint that a failed request is worth repeating, not proof of a connection. */
  subscribeToReconnect: (listener: () => void) => Unsubscribe;
  playHaptic: () => void;
  /** Whether React Native's `Animated`, which the sheets and the swipe list use, can run on the UI thread. */
  hasNativeAnimationDriver: boolean;
}
