import type { BookFile } from '@glosa/book-parser';
import { DatabaseService } from '@glosa/server/database/database.service';
import { importEdition } from '@glosa/server/modules/catalog/import/importEdition';
import { startFakeApi } from '../fakeApi/startFakeApi';
import { Mailbox } from '../fakeSmtp/mailbox';
import { createApiClient, type ApiClient } from './apiClient';
import { startTestServerProcess } from './startServerProcess';
import { startTestServer } from './startTestServer';

export interface ContractApi extends ApiClient {
  mailbox: Mailbox;
  importEdition: (file: BookFile) => Promise<unknown>;
  close: () => Promise<void>;
}

export async function startFakeContractApi(): Promise<ContractApi> {
  const mailbox = new Mailbox();
  const fakeApi = await startFakeApi({ onMessage: mailbox.addMessage });
  return { ...fakeApi, ...createApiClient(fakeApi.url), mailbox };
}

async function startRealContractApi(): Promise<ContractApi> {
  const server = await startTestServer();
  const database = server.app.get(DatabaseService);
  return { ...server, importEdition: (file) => importEdition(database, file, 'operator') };
}

async function startContractApiProcess(): Promise<ContractApi> {
  const server = await startTestServerProcess();
  const database = new DatabaseService(server.databaseUrl);
  return {
    ...server,
    importEdition: (file) => importEdition(database, file, 'operator'),
    close: () => database.onApplicationShutdown().then(server.close),
  };
}

interface ApiImplementation {
  name: string;
  startApi: () => Promise<ContractApi>;
}

/** The contract tests run against each of these. */
export const API_IMPLEMENTATIONS: ApiImplementation[] = [
  { name: 'fake', startApi: startFakeContractApi },
  { name: 'real', startApi: startRealContractApi },
];

/** For the tests that translate. The real API runs in a process of its own, which is slower to start. */
export const TRANSLATING_API_IMPLEMENTATIONS: ApiImplementation[] = [
  { name: 'fake', startApi: startFakeContractApi },
  { name: 'real', startApi: startContractApiProcess },
];
