import { startFakeApi } from '../fakeApi/startFakeApi';
import { Mailbox } from '../fakeSmtp/mailbox';
import { createApiClient, type ApiClient } from './apiClient';
import { startTestServer } from './startTestServer';

export interface ContractApi extends ApiClient {
  mailbox: Mailbox;
  close: () => Promise<void>;
}

async function startFakeContractApi(): Promise<ContractApi> {
  const mailbox = new Mailbox();
  const { url, close } = await startFakeApi({ onMessage: mailbox.addMessage });
  return { ...createApiClient(url), mailbox, close };
}

/** The contract tests run against each of these. */
export const API_IMPLEMENTATIONS: { name: string; startApi: () => Promise<ContractApi> }[] = [
  { name: 'fake', startApi: startFakeContractApi },
  { name: 'real', startApi: startTestServer },
];
