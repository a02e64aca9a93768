import { randomUUID } from 'node:crypto';
import { createImport, getImport, getImportSample, listImports } from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';

async function arrange({ id: orgId }, server) {
  const [id, secret] = [randomUUID(), 'layoffs.csv'];
  await server.sql(
    `insert into imports (org_id, id, kind, file_name, dry_run, started_at, heard_at)
     values ($1, $2, 'people', $3, false, now(), now())`,
    ...[orgId, id, secret],
  );
  return { params: { id }, secret };
}

const byAdmins = { by: 'admin', colleague: 'allowed' } as const;

export const cases: AccessCase[] = [
  {
    endpoint: createImport,
    by: 'admin',
    arrange: async ({ admin }) => ({
      body: { kind: 'people', fileKey: await admin.upload(Buffer.from('Name\nNew Hire')) },
      secret: 'New Hire',
    }),
    colleague: 'refused',
    outsider: 'refused',
  },
  { ...byAdmins, endpoint: getImport, arrange, outsider: 'refused' },
  { ...byAdmins, endpoint: listImports, arrange, outsider: 'unaware' },
  {
    ...byAdmins,
    endpoint: getImportSample,
    arrange: async () => ({ params: { kind: 'people' } }),
    outsider: 'unaware',
  },
];
