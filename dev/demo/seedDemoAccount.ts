import { authResponseSchema, COLLECTION_PATHS, pullResponseSchema, type SignUpRequest } from '@glosa/domain';
import { createApiClient } from '../test/apiClient';
import { seedRecords } from '../test/seedRecords';
import { DEMO_LANGUAGE_PAIR, type DemoSession } from './demoApi';
import { DEMO_BOOKS } from './demoLibrary';
import { createDemoBook, createDemoReadingDays, createDemoShelves } from './demoRecords';

const HTTP_CONFLICT = 409;

export const DEMO_ACCOUNT: SignUpRequest = {
  email: 'demo@example.com',
  password: 'glosa-demo',
  defaultSourceLang: DEMO_LANGUAGE_PAIR.source,
  defaultTargetLang: DEMO_LANGUAGE_PAIR.target,
};

async function seedLibrary(session: DemoSession): Promise<void> {
  const { api, token, userId } = session;
  const shelves = createDemoShelves();
  const demoBooks = await Promise.all(DEMO_BOOKS.map((book) => createDemoBook(session, book, shelves)));
  const books = demoBooks.map(({ book }) => book);
  const words = demoBooks.flatMap(({ savedWords }) => savedWords);
  await seedRecords(api, token, 'shelf', shelves);
  await seedRecords(api, token, 'book', books);
  await seedRecords(api, token, 'word', words);
  await seedRecords(api, token, 'readingDay', createDemoReadingDays(userId, words));
}

/**
 * Uses only the public routes, so that it seeds the real and the fake API. An account that has ever had a book
 * stays as it is.
 */
export async function seedDemoAccount(apiUrl: string): Promise<void> {
  const api = createApiClient(apiUrl);
  let response = await api.sendRequest('POST', '/auth/signup', { body: DEMO_ACCOUNT });
  if (response.status === HTTP_CONFLICT)
    response = await api.sendRequest('POST', '/auth/signin', { body: DEMO_ACCOUNT });
  const { data: credentials } = authResponseSchema.safeParse(response.body);
  if (!credentials) {
    // The developer may have reset the password.
    console.warn(`Cannot sign in to the demo account: ${JSON.stringify(response.body)}`);
    return;
  }

  const { token, user } = credentials;
  const { body } = await api.sendRequest('GET', COLLECTION_PATHS.book, { token });
  if (pullResponseSchema.parse(body).items.length === 0) await seedLibrary({ api, token, userId: user.id });
}
