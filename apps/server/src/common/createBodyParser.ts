import { COLLECTION_PATHS, MAX_PUSH_BODY_BYTES } from '@glosa/domain';
import { json, Router } from 'express';

const MAX_BODY_BYTES = 16 * 1024;

/** Only a sync push may have a large body. The second parser skips a body that the first has read. */
export function createBodyParser(): Router {
  return Router()
    .use(Object.values(COLLECTION_PATHS), json({ limit: MAX_PUSH_BODY_BYTES }))
    .use(json({ limit: MAX_BODY_BYTES }));
}
