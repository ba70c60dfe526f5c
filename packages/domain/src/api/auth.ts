import { z } from 'zod';
import { timestampSchema } from '../records/fieldGroups';
import { settingsFieldsSchema, settingsSchema } from '../records/settings';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const RESET_CODE_LENGTH = 8;
const MAX_EMAIL_LENGTH = 254;

const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());
const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const signInRequestSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const newCredentialsSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const signUpRequestSchema = newCredentialsSchema.extend(settingsFieldsSchema.partial().shape);
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;

export const resetRequestSchema = z.object({ email: emailSchema });
export type ResetRequest = z.infer<typeof resetRequestSchema>;

export const resetConfirmRequestSchema = newCredentialsSchema.extend({
  code: z.string().trim().length(RESET_CODE_LENGTH).regex(/^\d+$/),
});
export type ResetConfirmRequest = z.infer<typeof resetConfirmRequestSchema>;

export const userSchema = z.object({
  ...settingsSchema.shape,
  email: z.string(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const authResponseSchema = z.object({ token: z.string(), user: userSchema });
export type AuthResponse = z.infer<typeof authResponseSchema>;

/** `serverTime` lets a device whose clock is ahead lower its timestamps before it pushes them. */
export const refreshResponseSchema = authResponseSchema.extend({ serverTime: timestampSchema });
export type RefreshResponse = z.infer<typeof refreshResponseSchema>;
