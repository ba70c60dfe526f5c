import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import { ROOT_DIRECTORY } from '../paths';
import { LaunchError } from './runLauncher';

/**
 * Starts the commands, calls `completeStartup`, and settles when every command has exited. One command's exit stops
 * the others, and so do Ctrl+C and a failure of `completeStartup`.
 */
export async function runCommands(
  inputs: ConcurrentlyCommandInput[],
  completeStartup: () => Promise<void>,
): Promise<void> {
  const { commands, result } = concurrently(inputs, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['failure', 'success'],
    successCondition: 'first',
  });
  const exit = result.catch((cause: unknown) => {
    throw new LaunchError('A development process stopped. Its output is above.', { cause });
  });
  try {
    await Promise.race([completeStartup(), exit]);
    await exit;
  } finally {
    for (const command of commands) command.kill();
    await Promise.allSettled([exit]);
  }
}
