import type { NestApplicationOptions } from '@nestjs/common';
import { ExpressAdapter } from '@nestjs/platform-express';
import type { Express } from 'express';
import { createServer, IncomingMessage, ServerResponse } from 'node:http';

/**
 * Express sets the prototype of every request and response, and a changed prototype defeats V8's inline caches
 * for that object. This adapter's server constructs both with their final prototypes, so that nothing changes.
 * It serves plain HTTP, and does not support Nest's `httpsOptions` and `forceCloseConnections`.
 */
export class StablePrototypeAdapter extends ExpressAdapter {
  override initHttpServer(options: NestApplicationOptions): void {
    // Makes responses close their keep-alive connections during a shutdown.
    super.initHttpServer(options);

    class ExpressRequest extends IncomingMessage {}
    class ExpressResponse<Request extends IncomingMessage> extends ServerResponse<Request> {}
    const app = this.getInstance<Express>();
    Object.setPrototypeOf(ExpressRequest.prototype, app.request);
    Object.setPrototypeOf(ExpressResponse.prototype, app.response);
    Object.assign(app, { request: ExpressRequest.prototype, response: ExpressResponse.prototype });
    this.setHttpServer(
      createServer({ IncomingMessage: ExpressRequest, ServerResponse: ExpressResponse }, app),
    );
  }
}
