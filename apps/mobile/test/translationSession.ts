import type { AppDependencies } from '../src/services/dependencies';
import type { UserSession } from '../src/services/session/userSession';
import { createTestDependencies, createTestSession } from './testDependencies';
import { createTranslateResponse } from './translationFixtures';

export interface TestNetwork {
  isOnline: boolean;
  /** The look-up of this text gets no response until `resumeLookup` is called. */
  stalledText?: string;
  resumeLookup?: () => void;
  requestedTexts: string[];
}

/** A session whose API answers only look-ups. A test changes `network` to make them fail. */
export async function createTranslationSession(
  overrides: Partial<AppDependencies> = {},
): Promise<{ session: UserSession; network: TestNetwork }> {
  const network: TestNetwork = { isOnline: true, requestedTexts: [] };
  const fetch: AppDependencies['fetch'] = async (url, init) => {
    if (!network.isOnline || !url.endsWith('/translate')) throw new TypeError('Network request failed');
    const { text } = JSON.parse(String(init.body));
    network.requestedTexts.push(text);
    if (text === network.stalledText) {
      await new Promise<void>((resolve, reject) => {
        network.resumeLookup = resolve;
        init.signal?.addEventListener('abort', reject);
      });
    }
    return createTranslateResponse(text);
  };
  return { session: await createTestSession(createTestDependencies({ fetch, ...overrides })), network };
}
