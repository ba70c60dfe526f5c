import { z } from 'zod';

export const apiErrorCodeSchema = z.enum([
  'invalid_request',
  'invalid_credentials',
  'invalid_reset_code',
  'email_taken',
  'unauthorized',
  'not_found',
  'translation_not_found',
  'payload_too_large',
  'rate_limited',
  'service_unavailable',
  'internal_error',
]);
export type ApiErrorCode = z.infer<typeof apiErrorCodeSchema>;

export const apiErrorBodySchema = z.object({ code: apiErrorCodeSchema, message: z.string() });
export type ApiErrorBody = z.infer<typeof apiErrorBodySchema>;
