import { startTestServerProcess, type ServerProcess } from '@glosa/dev/test/startServerProcess';
import { beforeAll, expect, it } from 'vitest';

const VALID_REQUEST = { text: 'house', source: 'en', target: 'pl' };

let server: ServerProcess;
let token: string;

beforeAll(async () => {
  server = await startTestServerProcess();
  ({ token } = await server.createAccount());
  return server.close;
});

it.each([
  ['equal languages', { target: 'en' }, 'target'],
  ['an unknown source', { source: 'ru' }, 'source'],
  ['an unknown target', { target: 'xx' }, 'target'],
  ['empty text', { text: '' }, 'text'],
  ['punctuation only', { text: ' …! ' }, 'text'],
  ['9 words', { text: 'a b c d e f g h i' }, 'text'],
  ['101 characters', { text: 'a'.repeat(101) }, 'text'],
])('answers 400 to %s and names the field', async (_description, fields, fieldName) => {
  const response = await server.sendRequest('POST', '/translate', {
    token,
    body: { ...VALID_REQUEST, ...fields },
  });

  expect(response).toMatchObject({
    status: 400,
    body: { code: 'invalid_request', message: expect.stringMatching(`^${fieldName}: `) },
  });
});

it('translates a phrase of 8 words', async () => {
  const body = { ...VALID_REQUEST, text: 'one two three four five six seven eight' };

  expect(await server.sendRequest('POST', '/translate', { token, body })).toMatchObject({
    status: 200,
    body: { translation: 'jeden dwa trzy cztery pięć sześć siedem osiem', isWordByWord: true },
  });
});

it('requires a session', async () => {
  expect((await server.sendRequest('POST', '/translate', { body: VALID_REQUEST })).status).toBe(401);
});
