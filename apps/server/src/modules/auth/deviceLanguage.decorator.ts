import { UI_LANGUAGES, uiLanguageSchema, type UiLanguage } from '@glosa/domain';
import { createParamDecorator } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

/** Injects the interface language that best matches the `Accept-Language` header, or English. */
export const DeviceLanguage = createParamDecorator((_data: unknown, context): UiLanguage => {
  const request = context.switchToHttp().getRequest<FastifyRequest>();
  return uiLanguageSchema.catch('en').parse(request.languages(...UI_LANGUAGES));
});
