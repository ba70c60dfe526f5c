import { translateResponseSchema } from '@glosa/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import type { ApiResponse } from '../test/apiClient';
import { TRANSLATING_API_IMPLEMENTATIONS } from '../test/apiImplementations';

describe.each(TRANSLATING_API_IMPLEMENTATIONS)('POST /translate of the $name API', ({ startApi }) => {
  let translateText: (text: string, target?: string) => Promise<ApiResponse>;

  beforeAll(async () => {
    const api = await startApi();
    const { token } = await api.createAccount();
    translateText = (text, target = 'pl') =>
      api.sendRequest('POST', '/translate', { token, body: { text, source: 'en', target } });
    return api.close;
  });

  it.each(['house', '“House,”'])('translates %s into Polish', async (text) => {
    const { body } = await translateText(text);

    expect(translateResponseSchema.parse(body).translation).toBe('dom');
  });

  it('answers translation_not_found to a word without an entry', async () => {
    expect(await translateText('qzxwvk')).toMatchObject({
      status: 404,
      body: { code: 'translation_not_found' },
    });
  });

  it('rejects a target that equals source', async () => {
    expect(await translateText('house', 'en')).toMatchObject({
      status: 400,
      body: { code: 'invalid_request' },
    });
  });
});
