const USAGE_EXIT_CODE = 2;

export function exitWithUsage(command: string): never {
  console.error(`Usage: ${command}`);
  process.exit(USAGE_EXIT_CODE);
}
