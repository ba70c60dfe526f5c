import type { ConcurrentlyCommandInput } from 'concurrently';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { DEMO_ACCOUNT } from '../demo/seedDemoAccount';
import { ROOT_DIRECTORY } from '../paths';
import { findLanAddress } from './findLanAddress';
import type { Ports } from './ports';
import { waitForServer } from './waitForServer';

const LAN_ADDRESS = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress(networkInterfaces());

/** Expo then needs neither internet access nor an account. */
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1', EXPO_NO_TELEMETRY: '1' };

/** Returns the commands that run Metro for the phone and the browser preview. */
export function createAppCommands(ports: Ports): ConcurrentlyCommandInput[] {
  return [
    {
      name: 'phone',
      command: `expo start --port ${ports.METRO_PORT}`,
      cwd: join(ROOT_DIRECTORY, 'apps/mobile'),
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: `http://${LAN_ADDRESS}:${ports.PORT}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: LAN_ADDRESS,
      },
      // Expo prints its QR code only on a TTY.
      raw: true,
    },
    {
      name: 'preview',
      command: `expo start --web --port ${ports.PREVIEW_PORT}`,
      cwd: join(ROOT_DIRECTORY, 'dev/preview'),
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: `http://localhost:${ports.PORT}`,
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
    },
  ];
}

/** Waits for the preview, so that its address works when it is printed. */
export async function printStartupSummary(ports: Ports): Promise<void> {
  await waitForServer(`http://localhost:${ports.PREVIEW_PORT}/status`);
  console.log(`
  Preview     http://localhost:${ports.PREVIEW_PORT}
  Phone       exp://${LAN_ADDRESS}:${ports.METRO_PORT} (or scan the QR code)
  API         http://localhost:${ports.PORT}
  Demo login  ${DEMO_ACCOUNT.email} / ${DEMO_ACCOUNT.password}
`);
}
