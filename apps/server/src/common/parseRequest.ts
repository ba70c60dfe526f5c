import { ApiError } from './apiError';
import { formatIssues } from './formatIssues';
import type { z } from 'zod';

export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalid_request', formatIssues(result.error.issues));
  return result.data;
}
