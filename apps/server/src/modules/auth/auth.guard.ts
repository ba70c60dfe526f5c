import { createParamDecorator, Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { Public } from '../../common/public.decorator';
import { AuthError } from './authError';
import { parseBearerToken } from './parseBearerToken';
import { SessionService, type Session } from './session.service';

interface AuthenticatedRequest extends FastifyRequest {
  session?: Session;
}

/** Injects the `Session` that `AuthGuard` found. */
export const CurrentSession = createParamDecorator(
  (_data: unknown, context) => context.switchToHttp().getRequest<AuthenticatedRequest>().session,
);

@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.getAllAndOverride(Public, [context.getHandler(), context.getClass()])) return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = parseBearerToken(request.headers.authorization);
    const session = token === undefined ? null : await this.sessions.resumeSession(token);
    if (!session) throw new AuthError('unauthorized');
    request.session = session;
    return true;
  }
}
