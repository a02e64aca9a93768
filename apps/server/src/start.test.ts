import { execFile } from 'node:child_process';
import { login } from '@safety/contract';
import { test } from '@safety/testing/server-test';
import { describe, expect } from 'vitest';
import { createLog, createServer, parseSettings } from '.';
import { freePort } from '../../../dev/free-port';

const start = async (environment) =>
  createServer({ settings: parseSettings(environment), log: createLog('error') });

describe('a server that cannot start says what to do', () => {
  test('about a setting', async ({ server: { env } }) => {
    await expect(start({ ...env, SECRET_KEY: undefined })).rejects.toThrow(
      /^SECRET_KEY is missing: set it to/,
    );
    await expect(start({ ...env, PUBLIC_URL: 'example.com' })).rejects.toThrow(
      /^PUBLIC_URL is not valid: set it to/,
    );
  });

  test('about a busy port', async ({ server: { env } }) => {
    await expect(start(env)).rejects.toThrow(`Port ${env.PORT} is in use`);
  });

  test('about a database that does not answer', async ({ server: { env } }) => {
    const DATABASE_URL = `postgres://127.0.0.1:${await freePort()}/safety`;
    await expect(start({ ...env, DATABASE_URL })).rejects.toThrow(
      'start PostgreSQL, or correct DATABASE_URL',
    );
  });
});

describe('create-org', () => {
  const createOrg = (env, email, zone = 'Europe/Paris', ...more) =>
    new Promise((resolve) => {
      const args = [
        '--name',
        'Hébert & Fils',
        '--admin-name',
        'Anne',
        '--admin-email',
        email,
        '--time-zone',
        zone,
        '--plan',
        'pro',
        ...more,
      ];
      execFile(
        process.execPath,
        ['--import', 'tsx', 'apps/server/src/admin.ts', 'create-org', ...args],
        { env: { ...process.env, ...env } },
        (error, stdout, stderr) => resolve({ failed: !!error, output: stdout + stderr }),
      );
    });

  test('mails an invitation with which the admin gets in', async ({ server }) => {
    const email = 'anne@example.com';
    expect(await createOrg(server.env, email)).toEqual({
      failed: false,
      output: `Created Hébert & Fils and mailed an invitation to ${email}.\n`,
    });
    const password = await server.choosePassword({ email });
    expect((await server.stranger(login, { body: { email, password } })).user.role).toBe('admin');
  });

  test('mails it in the language asked for', async ({ server }) => {
    await createOrg(server.env, 'ana@example.com', 'America/Lima', '--language', 'es');
    expect((await server.mailbox.next('ana@example.com')).subject).toMatch(/^Su invitación/);
  });

  test('names a bad option', async ({ server }) => {
    const { failed, output } = await createOrg(server.env, 'bea@example.com', 'Paris');
    expect([failed, output]).toEqual([
      true,
      expect.stringContaining('--time-zone: Name a time zone'),
    ]);
  });

  test('creates nothing if the invitation cannot be mailed', async ({ server }) => {
    const env = { ...server.env, SMTP_URL: `smtp://127.0.0.1:${await freePort()}` };
    expect((await createOrg(env, 'cleo@example.com')).output).toMatch(
      /Nothing was created.*check SMTP_URL/,
    );
    expect(await server.sql(`select from users where email = 'cleo@example.com'`)).toEqual([]);
  });
});
