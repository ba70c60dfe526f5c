import { UI_LANGUAGES, uiLanguageSchema, type UiLanguage } from '@glosa/domain';
import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';

/** Injects the interface language that best matches the `Accept-Language` header, or English. */
export const DeviceLanguage = createParamDecorator((_data: unknown, context): UiLanguage => {
  const request = context.switchToHttp().getRequest<Request>();
  return uiLanguageSchema.catch('en').parse(request.acceptsLanguages(...UI_LANGUAGES));
});
