import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** The arguments with which `node`, in `ROOT_DIRECTORY`, runs the server from its source. */
export const SERVER_ARGUMENTS = ['--import', '@swc-node/register/esm-register', 'apps/server/src/main.ts'];
