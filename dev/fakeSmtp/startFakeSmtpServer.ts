import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';
import { getListeningPort, LOOPBACK_ADDRESS } from '../network';
import type { ReceivedMessage } from './mailbox';

export interface FakeSmtpServer {
  url: string;
  close: () => Promise<void>;
}

async function parseMessage(stream: Readable, session: SMTPServerSession): Promise<ReceivedMessage> {
  const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  return { recipient: session.envelope.rcptTo.map(({ address }) => address).join(', '), subject, text };
}

/** Listens on a free loopback port and passes each message to `onMessage` instead of delivering it. */
export async function startFakeSmtpServer(
  onMessage: (message: ReceivedMessage) => void,
): Promise<FakeSmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      parseMessage(stream, session)
        .then(onMessage)
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => console.error('Fake SMTP server error:', error));
  await once(smtpServer.listen(0, LOOPBACK_ADDRESS), 'listening');
  return {
    url: `smtp://${LOOPBACK_ADDRESS}:${getListeningPort(smtpServer.server)}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
