import { execFileSync } from 'node:child_process';

const MAX_OUTPUT_BYTES = 500_000_000;

export function runLttoolbox(command: string, commandArguments: string[], input = ''): string {
  return execFileSync(command, commandArguments, {
    input,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  });
}
