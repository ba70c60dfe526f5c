import { randomBytes } from 'node:crypto';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../database/databaseAdministration';
import { Mailbox } from '../fakeSmtp/mailbox';
import { startFakeSmtpServer } from '../fakeSmtp/startFakeSmtpServer';
import { LOOPBACK_ADDRESS } from '../network';

export interface ServerDependencies {
  databaseUrl: string;
  mailbox: Mailbox;
  /** The variables that start a server with these dependencies on a free loopback port. */
  environment: Record<string, string>;
  close: () => Promise<void>;
}

/** Creates an empty temporary database beside the one at `DATABASE_URL`, and a fake SMTP server. */
export async function createServerDependencies(): Promise<ServerDependencies> {
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), `glosa_test_${randomBytes(8).toString('hex')}`);
  await createDatabase(databaseUrl);
  const mailbox = new Mailbox();
  const smtpServer = await startFakeSmtpServer(mailbox.addMessage);
  return {
    databaseUrl,
    mailbox,
    environment: {
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpServer.url,
      MAIL_FROM: 'Glosa <glosa@example.com>',
      HOST: LOOPBACK_ADDRESS,
      PORT: '0',
      // The minimum: at the default, each sign-up and sign-in costs about 100 ms of CPU time.
      BCRYPT_COST: '4',
      LOAD_BUNDLED_CATALOG: 'false',
    },
    async close() {
      await smtpServer.close();
      await dropDatabase(databaseUrl);
    },
  };
}
