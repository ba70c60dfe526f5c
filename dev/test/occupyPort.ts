import { once } from 'node:events';
import { createServer } from 'node:net';
import { onTestFinished } from 'vitest';
import { getListeningPort, LOOPBACK_ADDRESS } from '../network';

/** Returns a loopback port that is in use, and closes every connection, until the current test ends. */
export async function occupyPort(): Promise<number> {
  const server = createServer((socket) => socket.destroy());
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  onTestFinished(() => {
    server.close();
  });
  return getListeningPort(server);
}
