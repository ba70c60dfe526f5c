import { spawnSync } from 'node:child_process';
import { ROOT_DIRECTORY } from '../paths';
import { LaunchError } from './runLauncher';

export function runNpmScript(scriptName: string): void {
  const { status } = spawnSync(`npm run --silent ${scriptName}`, {
    cwd: ROOT_DIRECTORY,
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) throw new LaunchError(`npm run ${scriptName} exited with status ${status}.`);
}
