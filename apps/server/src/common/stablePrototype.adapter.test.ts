import type { Express } from 'express';
import { once } from 'node:events';
import { expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { StablePrototypeAdapter } from './stablePrototype.adapter';

it('constructs a request and its response with the prototypes that Express sets', async () => {
  const adapter = new StablePrototypeAdapter();
  adapter.initHttpServer({});
  const app = adapter.getInstance<Express>();
  app.get('/', (_request, response) => response.json({}));
  const server = adapter.getHttpServer();
  const initialPrototypes: unknown[] = [];
  server.prependListener('request', (request, response) =>
    initialPrototypes.push(Object.getPrototypeOf(request), Object.getPrototypeOf(response)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const { port } = z.object({ port: z.number() }).parse(server.address());

  await fetch(`http://127.0.0.1:${port}/`);

  expect(initialPrototypes[0]).toBe(app.request);
  expect(initialPrototypes[1]).toBe(app.response);
});
