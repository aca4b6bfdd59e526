import path from 'node:path';
import * as z from 'zod';

const settings = z.object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    DATA_DIR: z
        .string()
        .default('data')
        .transform((folder) => path.resolve(folder)),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
    RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
    ACCESS_TOKEN_SECONDS: z.coerce.number().int().positive().default(900),
    TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    MAP_STYLE_URL: z.url().optional(),
    SENTRY_DSN: z.url().optional(),
    WEB_DIR: z.string().default(path.resolve(import.meta.dirname, '../../../mobile/dist')),
});

/** A mistake of the operator's, which the command prints without a stack. */
export class OperatorError extends Error {}

/** Reads settings with a zod object. A blank variable counts as unset. */
export function readSettings(schema, env) {
    const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
    const { data, error } = schema.safeParse(given, { error: z.locales.en().localeError });
    if (!error) return data;
    const problems = error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new OperatorError(`Bad setting. ${problems.join('; ')}`);
}

/** Features read settings of their own from `config.env`. */
export const readConfig = (env) => ({ ...readSettings(settings, env), env });

/** Only a service on this machine may be reached without TLS. */
export const isLoopback = (url) =>
    ['localhost', '127.0.0.1', '[::1]'].includes(new URL(url).hostname);
