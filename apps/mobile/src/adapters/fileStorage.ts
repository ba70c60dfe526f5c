import { yieldThread } from '@glosa/book-parser';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStorage } from '../services/dependencies';

const WRITE_CHUNK_BYTE_COUNT = 2 * 1024 * 1024;

/** expo-file-system writes, lists and deletes synchronously. This turns its exceptions into rejections. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

/**
 * Yields between chunks, so that a large file does not block the thread. A handle also reports a full disk,
 * whereas on Android `File.write` ignores a partial write of bytes.
 */
async function writeBytesInChunks(file: File, bytes: Uint8Array): Promise<void> {
  const handle = file.open();
  try {
    for (let offset = 0; offset < bytes.length; offset += WRITE_CHUNK_BYTE_COUNT) {
      if (offset > 0) await yieldThread();
      handle.writeBytes(bytes.subarray(offset, offset + WRITE_CHUNK_BYTE_COUNT));
    }
  } finally {
    handle.close();
  }
}

export const fileStorage: FileStorage = {
  readText: (path) => new File(Paths.document, path).text(),
  readBytes: (path) => new File(Paths.document, path).bytes(),
  hasFile: (path) => runAsPromise(() => new File(Paths.document, path).exists),
  getUri: (path) => new File(Paths.document, path).uri,

  openFile: (path) =>
    runAsPromise(() => {
      const handle = new File(Paths.document, path).open(FileMode.ReadOnly);
      return {
        readRange(offset, byteCount) {
          handle.offset = offset;
          return handle.readBytes(byteCount);
        },
        close: () => handle.close(),
      };
    }),

  async writeFile(path, content) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true, overwrite: true });
    if (typeof content === 'string') file.write(content);
    else await writeBytesInChunks(file, content);
  },

  listDirectory: (path) =>
    runAsPromise(() => {
      const directory = new Directory(Paths.document, path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    }),

  deleteDirectory: (path) =>
    runAsPromise(() => {
      const directory = new Directory(Paths.document, path);
      if (directory.exists) directory.delete();
    }),
};
