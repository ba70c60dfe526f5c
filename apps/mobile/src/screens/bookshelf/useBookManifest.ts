import { useEffect, useState } from 'react';
import { useSession } from '../../hooks/contexts';
import { useLocalBook } from '../../hooks/useRecords';
import { readBookManifest, type BookManifest } from '../../services/books/bookFiles';
import { logError } from '../../services/logError';

/** Null while the manifest loads, and when the book's file is not on this device. */
export function useBookManifest(bookId: string): BookManifest | null {
  const session = useSession();
  const isLocal = useLocalBook(bookId) !== undefined;
  const [loaded, setLoaded] = useState<{ bookId: string; manifest: BookManifest }>();

  useEffect(() => {
    if (isLocal)
      readBookManifest(session, bookId).then((manifest) => setLoaded({ bookId, manifest }), logError);
  }, [bookId, isLocal, session]);

  return loaded?.bookId === bookId ? loaded.manifest : null;
}
