import { z } from 'zod';
import { userSchema } from '../sync/entitySchemas.js';

const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email()).meta({ format: 'email' });

const localeSchema = z.enum(['en', 'es']);
export type Locale = z.infer<typeof localeSchema>;

export const codeRequestSchema = z.object({
  email: emailSchema,
  locale: localeSchema.optional().describe('Language of the e-mail. English if omitted.'),
});

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z.string().regex(/^\d{6}$/, 'must be 6 digits'),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
