import { z } from 'zod';

export interface AppConfig {
  /** Key of the hashes of sign-in codes and rate-limit keys. */
  authSecret: string;
  /** Number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
  /** Requests a minute that one IP address may make to each sign-in endpoint. */
  ipRequestsPerMinute: number;
}

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

export const serverSettingsSchema = databaseSettingsSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  AUTH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  PORT: z
    .string()
    .regex(/^\d+$/, 'must be a number')
    .transform(Number)
    .pipe(z.int().max(65_535, 'must be at most 65535')),
  TRUST_PROXY: z.string().regex(/^\d*$/, 'must be the number of reverse proxies').transform(Number).default(0),
});

/** Returns the environment's settings, or prints the name of each missing or invalid one and exits with code 1. */
export function readSettingsOrExit<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;

  for (const issue of result.error.issues) {
    const name = issue.path.join('.');
    console.error(`${name} ${process.env[name] ? issue.message : 'is not set'}`);
  }
  process.exit(1);
}
