import express from 'express';
import { once } from 'node:events';
import { join } from 'node:path';
import { exportExpoProject } from '../bundles/exportExpoProject';
import { getListeningPort, LOOPBACK_ADDRESS } from '../network';
import { ROOT_DIRECTORY } from '../paths';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'dev/preview/dist');

export interface PreviewServer {
  url: string;
  close: () => void;
}

/** Builds and serves the production export of the preview. `PREVIEW_URL` names a running preview to use instead. */
export async function startPreviewServer(exportArguments: string[] = []): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close: () => undefined };
  await exportExpoProject('dev/preview', ['--platform', 'web', ...exportArguments]);
  const server = express().use(express.static(OUTPUT_DIRECTORY)).listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  return { url: `http://${LOOPBACK_ADDRESS}:${getListeningPort(server)}`, close: () => void server.close() };
}
