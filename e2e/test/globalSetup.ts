import { startPreviewServer } from '@glosa/dev/browser/startPreviewServer';
import { createServerDependencies } from '@glosa/dev/test/createServerDependencies';
import { startServerProcess } from '@glosa/dev/test/startServerProcess';

/** Starts the preview and the real API on a temporary database, and returns the teardown. */
export default async function startServers(): Promise<() => Promise<void>> {
  // Minifying would lengthen a cold export and obscure stack traces.
  const preview = await startPreviewServer(['--no-minify']);
  const dependencies = await createServerDependencies();
  const api = await startServerProcess({
    ...dependencies.environment,
    CORS_ORIGINS: preview.url,
    LOAD_BUNDLED_CATALOG: 'true',
  });

  // Playwright passes the environment on to its worker processes.
  process.env.E2E_PREVIEW_URL = preview.url;
  process.env.E2E_API_URL = api.url;

  return async () => {
    await api.close();
    await dependencies.close();
    preview.close();
  };
}
