import { readBundledFiles } from '@glosa/server/modules/catalog/import/loadBundledCatalog';
import { seedDemoAccount } from '../demo/seedDemoAccount';
import { startFakeApi } from '../fakeApi/startFakeApi';
import { printMessage } from '../fakeSmtp/mailbox';
import { ALL_INTERFACES_ADDRESS } from '../network';
import { createAppCommands, printStartupSummary } from './appCommands';
import { resolvePorts } from './ports';
import { runCommands } from './runCommands';
import { runLauncher } from './runLauncher';
import { runNpmScript } from './runNpmScript';

await runLauncher(async () => {
  const ports = await resolvePorts(process.env);
  runNpmScript('catalog:build');
  const api = await startFakeApi({ onMessage: printMessage, host: ALL_INTERFACES_ADDRESS, port: ports.PORT });
  for (const file of await readBundledFiles()) await api.importEdition(file);
  await seedDemoAccount(api.url);
  await runCommands(createAppCommands(ports), () => printStartupSummary(ports));
});
