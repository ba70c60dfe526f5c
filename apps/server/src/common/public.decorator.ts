import { Reflector } from '@nestjs/core';

/** Exempts a controller or route from `AuthGuard`. Every other route requires a session token. */
export const Public = Reflector.createDecorator<undefined, boolean>({ transform: () => true });
