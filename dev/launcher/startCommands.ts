import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import { ROOT_DIRECTORY } from '../paths';
import { LaunchError } from './runLauncher';

export interface CommandGroup {
  /** Settles when every command has exited. One command's exit stops the others, and so does Ctrl+C. */
  exit: Promise<void>;
  stop: () => Promise<void>;
}

export function startCommands(inputs: ConcurrentlyCommandInput[]): CommandGroup {
  const { commands, result } = concurrently(inputs, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['failure', 'success'],
    successCondition: 'first',
  });
  return {
    exit: result.then(
      () => undefined,
      (cause: unknown) => {
        throw new LaunchError('A development process stopped. Its output is above.', { cause });
      },
    ),
    async stop() {
      for (const command of commands) command.kill();
      await Promise.allSettled([result]);
    },
  };
}
