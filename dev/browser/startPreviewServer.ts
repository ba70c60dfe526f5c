import express from 'express';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { getListeningPort, LOOPBACK_ADDRESS } from '../network';
import { ROOT_DIRECTORY } from '../paths';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'dev/preview/dist');

export interface PreviewServer {
  url: string;
  close: () => void;
}

async function exportPreview(): Promise<void> {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  await promisify(execFile)(process.execPath, [expoCliPath, 'export', '--platform', 'web'], {
    cwd: join(ROOT_DIRECTORY, 'dev/preview'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}

/** Builds and serves the production export of the preview. `PREVIEW_URL` names a running preview to use instead. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close: () => undefined };
  await exportPreview();
  const server = express().use(express.static(OUTPUT_DIRECTORY)).listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  return { url: `http://${LOOPBACK_ADDRESS}:${getListeningPort(server)}`, close: () => void server.close() };
}
