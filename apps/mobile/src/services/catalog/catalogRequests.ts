import { catalogPageSchema, catalogSubjectsSchema, type CatalogPage, type CatalogQuery } from '@glosa/domain';
import type { ApiClient } from '../api/apiClient';

export function fetchCatalogPage(
  api: ApiClient,
  { q, page, subject, sort }: CatalogQuery,
  signal: AbortSignal,
): Promise<CatalogPage> {
  const parameters = new URLSearchParams({ q, page: String(page), sort, ...(subject && { subject }) });
  return api.requestJson(
    { method: 'GET', path: `/catalog?${parameters.toString()}`, signal },
    catalogPageSchema,
  );
}

export async function fetchCatalogSubjects(api: ApiClient, signal: AbortSignal): Promise<string[]> {
  const { subjects } = await api.requestJson(
    { method: 'GET', path: '/catalog/subjects', signal },
    catalogSubjectsSchema,
  );
  return subjects;
}
