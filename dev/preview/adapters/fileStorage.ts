import type { FileStorage } from '@glosa/mobile/src/services/dependencies';
import { openDB, type DBSchema } from 'idb';

interface FileDatabase extends DBSchema {
  files: { key: string; value: { path: string; blob: Blob } };
}

/** Keeps files in IndexedDB. Their handles are loaded at the start, because `getUri` is synchronous. */
export async function createFileStorage(): Promise<FileStorage> {
  const database = await openDB<FileDatabase>('glosa-files', 1, {
    upgrade: (newDatabase) => void newDatabase.createObjectStore('files', { keyPath: 'path' }),
  });
  const blobsByPath = new Map((await database.getAll('files')).map(({ path, blob }) => [path, blob]));
  const urisByBlob = new WeakMap<Blob, string>();

  function getBlob(path: string): Blob {
    const blob = blobsByPath.get(path);
    if (!blob) throw new Error(`file ${path} does not exist`);
    return blob;
  }

  function listDescendants(directory: string): string[] {
    return [...blobsByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    readText: async (path) => await getBlob(path).text(),
    readBytes: async (path) => new Uint8Array(await getBlob(path).arrayBuffer()),
    hasFile: (path) => Promise.resolve(blobsByPath.has(path)),

    // A browser cannot read a part of a blob synchronously, so the whole file is loaded.
    async openFile(path) {
      const buffer = await getBlob(path).arrayBuffer();
      return {
        readRange: (offset, byteCount) => new Uint8Array(buffer.slice(offset, offset + byteCount)),
        close: () => undefined,
      };
    },

    async writeFile(path, content) {
      // A browser detects the format of a raster image, but needs the type of an SVG one.
      const type = path.endsWith('.svg') ? 'image/svg+xml' : '';
      const blob = new Blob([typeof content === 'string' ? content : new Uint8Array(content)], { type });
      await database.put('files', { path, blob });
      blobsByPath.set(path, blob);
    },

    listDirectory(directory) {
      const names = listDescendants(directory).map((path) =>
        path.slice(directory.length + 1).replace(/\/.*/, ''),
      );
      return Promise.resolve([...new Set(names)]);
    },

    async deleteDirectory(directory) {
      await database.delete('files', IDBKeyRange.bound(`${directory}/`, `${directory}/\uFFFF`));
      for (const path of listDescendants(directory)) blobsByPath.delete(path);
    },

    getUri(path) {
      const blob = blobsByPath.get(path) ?? new Blob();
      const uri = urisByBlob.get(blob) ?? URL.createObjectURL(blob);
      urisByBlob.set(blob, uri);
      return uri;
    },
  };
}
