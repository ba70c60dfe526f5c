import { Directory, File, Paths } from 'expo-file-system';
import type { FileStorage } from '../services/dependencies';

/** expo-file-system writes, lists and deletes synchronously. This turns its exceptions into rejections. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

export const fileStorage: FileStorage = {
  readText: (path) => new File(Paths.document, path).text(),
  readBytes: (path) => new File(Paths.document, path).bytes(),
  hasFile: (path) => runAsPromise(() => new File(Paths.document, path).exists),
  getUri: (path) => new File(Paths.document, path).uri,

  writeFile: (path, content) =>
    runAsPromise(() => {
      const file = new File(Paths.document, path);
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
    }),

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
