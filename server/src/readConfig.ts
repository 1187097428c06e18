import { z } from 'zod';

const configSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL'),
  TOKEN_SECRET: z.string('is required').min(32, 'must have at least 32 characters'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }).optional(),
  MAIL_FROM: z.string().default('Hockey Stats <no-reply@localhost>'),
  TRUSTED_PROXIES: z.string().optional(),
  CORS_ORIGIN: z.string().optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'info', 'debug'], 'must be silent, error, info or debug')
    .default('info'),
});

export type Config = z.infer<typeof configSchema>;

/** Throws one line that names each invalid setting. An empty value counts as missing. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('; '),
  );
}
