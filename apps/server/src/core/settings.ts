import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { StartupError } from './program';

const port = z.coerce.number().int().min(1).max(65_535);
const origin = z
  .url({ protocol: /^https?$/, abort: true })
  .refine((url) => new URL(url).pathname === '/')
  .transform((url) => new URL(url).origin);

// A range of /0 would let anybody name their own address.
const network = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine((range) => !range.endsWith('/0'));

const listOf = (item: z.ZodType<string, string>): z.ZodType<string[]> =>
  z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(item))
    .default([]);

// Each description finishes the sentence "Set it to …".
const schema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe("PostgreSQL's address, such as postgres://user:password@localhost:5432/safety"),
  HOST: z.string().default('127.0.0.1').describe('the address to listen on'),
  PORT: port.default(3000).describe('a port number'),
  PUBLIC_URL: origin
    .optional()
    .describe('an address with no path, such as https://safety.example.com'),
  COURSE_PORT: port.default(3001).describe('a port number'),
  COURSE_URL: origin
    .optional()
    .describe('an address with no path, such as https://courses.example.com'),
  SECRET_KEY: z.string().min(32).describe('32 or more random characters (openssl rand -hex 32)'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/ })
    .describe("your mail server's address, such as smtp://user:password@mail.example.com:587"),
  MAIL_FROM: z.string().includes('@').describe('the address that mail is sent from'),
  FILES_DIR: z
    .string()
    .transform((path) => resolve(path))
    .describe('the folder that will hold uploaded files'),
  INTEGRATIONS: z.string().default('').describe('the paths of modules, separated by commas'),
  RATE_LIMIT_PER_MIN: z.coerce
    .number()
    .int()
    .min(1)
    .default(6000)
    .describe('a whole number above 0'),
  TRUSTED_PROXIES: listOf(network).describe(
    "your proxies' addresses or ranges, separated by commas, such as 127.0.0.1,10.0.1.0/24",
  ),
  APP_ID: z
    .string()
    .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i)
    .default('')
    .describe("the phone app's identifier, such as com.example.safety"),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/)
    .default('')
    .describe("the ten capitals and digits of your Apple developer team's id"),
  ANDROID_CERT_SHA256: listOf(
    z
      .string()
      .toUpperCase()
      .regex(/^[A-F\d]{2}(:[A-F\d]{2}){31}$/),
  ).describe("the signing certificates' fingerprints (AB:CD:…), separated by commas"),
});

export type Settings = Required<z.output<typeof schema>>;
export type Environment = Record<string, string | undefined>;

/** The variables that are set and not empty, with those of `.env` where the process lacks them. */
export function readEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile();
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
}

export function parseSettings(environment: Environment): Settings {
  function refuse(name: keyof Settings): never {
    const fault = environment[name] === undefined ? 'missing' : 'not valid';
    throw new StartupError(`${name} is ${fault}: set it to ${schema.shape[name].description}.`);
  }
  const { data, error } = schema.safeParse(environment);
  if (error) refuse(error.issues[0]?.path[0] as keyof Settings);
  if (!data.APP_ID && (data.APPLE_TEAM_ID || data.ANDROID_CERT_SHA256.length > 0)) refuse('APP_ID');
  return {
    ...data,
    PUBLIC_URL: data.PUBLIC_URL ?? `http://localhost:${data.PORT}`,
    COURSE_URL: data.COURSE_URL ?? `http://localhost:${data.COURSE_PORT}`,
  };
}
