import type { ConcurrentlyCommandInput } from 'concurrently';
import { getDatabaseUrl } from '../database/databaseAdministration';
import { seedDemoAccount } from '../demo/seedDemoAccount';
import { printMessage } from '../fakeSmtp/mailbox';
import { startFakeSmtpServer } from '../fakeSmtp/startFakeSmtpServer';
import { ALL_INTERFACES_ADDRESS, LOOPBACK_ADDRESS } from '../network';
import { SERVER_ARGUMENTS } from '../paths';
import { createAppCommands, printStartupSummary } from './appCommands';
import { ensureDatabase } from './ensureDatabase';
import { resolvePorts, type Ports } from './ports';
import { runCommands } from './runCommands';
import { runLauncher } from './runLauncher';
import { runNpmScript } from './runNpmScript';
import { waitForServer } from './waitForServer';

function createApiCommand(ports: Ports, smtpUrl: string): ConcurrentlyCommandInput {
  const watchOptions = '--watch apps/server/src --watch packages --ext ts --ignore "*.test.ts"';
  return {
    name: 'api',
    command: `nodemon --quiet ${watchOptions} --signal SIGTERM --exec "node ${SERVER_ARGUMENTS.join(' ')}"`,
    env: {
      DATABASE_URL: getDatabaseUrl(),
      HOST: ALL_INTERFACES_ADDRESS,
      PORT: ports.PORT,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'Glosa <glosa@example.com>',
      CORS_ORIGINS: ['localhost', LOOPBACK_ADDRESS]
        .map((host) => `http://${host}:${ports.PREVIEW_PORT}`)
        .join(','),
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    },
  };
}

async function completeStartup(ports: Ports): Promise<void> {
  const apiUrl = `http://${LOOPBACK_ADDRESS}:${ports.PORT}`;
  await waitForServer(`${apiUrl}/health`);
  await seedDemoAccount(apiUrl);
  await printStartupSummary(ports);
}

await runLauncher(async () => {
  await ensureDatabase(getDatabaseUrl());
  const ports = await resolvePorts(process.env);
  runNpmScript('lexicon:build');
  runNpmScript('catalog:build');

  const smtpServer = await startFakeSmtpServer(printMessage);
  await runCommands([createApiCommand(ports, smtpServer.url), ...createAppCommands(ports)], () =>
    completeStartup(ports),
  );
});
