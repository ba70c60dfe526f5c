import {
  createParamDecorator,
  Inject,
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { minutes, normalizeIp } from '@nestjs/throttler';
import type { FastifyRequest } from 'fastify';
import { SERVER_CONFIG, type ServerConfig } from '../../config/serverConfig';
import { AttemptCounterService } from './attemptCounter.service';

/** An IPv6 client controls a whole subnet, so the subnet is its address. */
function getClientAddress(context: ExecutionContext): string {
  return normalizeIp(context.switchToHttp().getRequest<FastifyRequest>().ip);
}

export const ClientAddress = createParamDecorator((_data: unknown, context) => getClientAddress(context));

/** Limits the requests of one client address to one route. */
@Injectable()
export class ClientRateLimitGuard implements CanActivate {
  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    private readonly attemptCounter: AttemptCounterService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    await this.attemptCounter.consumeAttempt(getClientAddress(context), {
      action: `request:${context.getHandler().name}`,
      maxAttemptCount: this.config.AUTH_REQUESTS_PER_MINUTE,
      windowMs: minutes(1),
    });
    return true;
  }
}
