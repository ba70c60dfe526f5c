import type { Server } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';
/** A server must listen on this address for a phone to reach it. */
export const ALL_INTERFACES_ADDRESS = '0.0.0.0';

export function getListeningPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('server must listen on a TCP port');
  return address.port;
}
