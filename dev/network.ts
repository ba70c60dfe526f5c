import type { Server } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export function getListeningPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('server must listen on a TCP port');
  return address.port;
}
