import { existsSync } from 'node:fs';
import { z } from 'zod';

const ENV_FILE_URL = new URL('../.env', import.meta.url);

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export interface MailConfig {
  smtpUrl: string;
  from: string;
}

export interface AiConfig {
  baseUrl: string;
  apiKey: string | undefined;
  model: string;
}

export interface Limits {
  newAccountsPerIpPerHour: number;
  signInsPerDevicePerHour: number;
  inviteGuessesPerHour: number;
  mailsPerRecipientPerHour: number;
  mailsPerIpPerHour: number;
  feedbackPerUserPerHour: number;
  aiRequestsPerUserPerDay: number;
  aiRequestsPerDay: number;
  fileBytesPerWorkspace: number;
}

export interface Config {
  databaseUrl: string;
  host: string;
  port: number;
  /** Number of reverse proxies in front of the server. */
  trustProxy: number;
  logLevel: string;
  mail: MailConfig | null;
  feedbackTo: string | null;
  ai: AiConfig | null;
  limits: Limits;
}

/** A mistake in the set-up. An entry point prints its message as one line and exits. */
export class ConfigError extends Error {}

const environmentSchema = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: 'set it to a PostgreSQL address, such as postgres://user:password@localhost/fixday',
    }),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TRUST_PROXY: z.coerce.number('set it to the number of reverse proxies').int().min(0).default(0),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().optional(),
    FEEDBACK_TO: z.string().optional(),
    AI_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
    AI_API_KEY: z.string().optional(),
    AI_MODEL: z.string().optional(),
    AI_DAILY_LIMIT_PER_USER: z.coerce.number().int().min(1).default(100),
    AI_DAILY_LIMIT: z.coerce.number().int().min(1).default(2000),
    FILE_QUOTA_MB: z.coerce.number().int().min(1).default(5000),
  })
  .refine((variables) => !variables.SMTP_URL || variables.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'required when SMTP_URL is set',
  })
  .refine((variables) => !variables.AI_BASE_URL || variables.AI_MODEL, {
    path: ['AI_MODEL'],
    error: 'required when AI_BASE_URL is set',
  });

/** Returns the non-empty variables of the process and of `.env`; those of the process win. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync(ENV_FILE_URL)) process.loadEnvFile(ENV_FILE_URL);
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const { data: variables, error } = environmentSchema.safeParse(environment);
  if (error) {
    const descriptions = error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new ConfigError(`Check the environment or server/.env. ${descriptions.join('; ')}`);
  }

  const { SMTP_URL, MAIL_FROM, AI_BASE_URL, AI_API_KEY, AI_MODEL } = variables;
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
    mail: SMTP_URL && MAIL_FROM ? { smtpUrl: SMTP_URL, from: MAIL_FROM } : null,
    feedbackTo: variables.FEEDBACK_TO ?? null,
    ai:
      AI_BASE_URL && AI_MODEL
        ? { baseUrl: AI_BASE_URL, apiKey: AI_API_KEY, model: AI_MODEL }
        : null,
    limits: {
      newAccountsPerIpPerHour: 60,
      signInsPerDevicePerHour: 600,
      inviteGuessesPerHour: 10,
      mailsPerRecipientPerHour: 5,
      mailsPerIpPerHour: 60,
      feedbackPerUserPerHour: 10,
      aiRequestsPerUserPerDay: variables.AI_DAILY_LIMIT_PER_USER,
      aiRequestsPerDay: variables.AI_DAILY_LIMIT,
      fileBytesPerWorkspace: variables.FILE_QUOTA_MB * BYTES_PER_MEGABYTE,
    },
  };
}
