import type { CatalogEntry, CatalogPage, CatalogQuery } from '@glosa/domain';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSession } from '../../hooks/contexts';
import { fetchCatalogPage, fetchCatalogSubjects } from '../../services/catalog/catalogRequests';

export const FIRST_BOOK_COUNT = 6;

export type CatalogFilter = Pick<CatalogQuery, 'q' | 'subject'>;
export type EntriesQuery = UseInfiniteQueryResult<CatalogEntry[]>;

/** An import on the server between two requests can repeat an entry on the next page. */
function listDistinctEntries({ pages }: InfiniteData<CatalogPage>): CatalogEntry[] {
  const entries = pages.flatMap((page) => page.items);
  return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
}

/** Each filter has its own cache entry, so a late response cannot replace the current one. */
export function useCatalogEntries(filter: CatalogFilter): EntriesQuery {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: ['entries', filter],
    queryFn: ({ pageParam, signal }) =>
      fetchCatalogPage(api, { ...filter, page: pageParam, sort: 'title' }, signal),
    initialPageParam: 1,
    getNextPageParam: ({ page, hasMore }) => (hasMore ? page + 1 : undefined),
    select: listDistinctEntries,
    placeholderData: keepPreviousData,
  });
}

export function useFirstBooks(): UseQueryResult<CatalogEntry[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['firstBooks'],
    queryFn: ({ signal }) => fetchCatalogPage(api, { q: '', page: 1, sort: 'difficulty' }, signal),
    select: ({ items }) => items.filter((entry) => entry.difficulty !== 'hard').slice(0, FIRST_BOOK_COUNT),
  });
}

export function useCatalogSubjects(): UseQueryResult<string[]> {
  const { api } = useSession();
  return useQuery({ queryKey: ['subjects'], queryFn: ({ signal }) => fetchCatalogSubjects(api, signal) });
}
