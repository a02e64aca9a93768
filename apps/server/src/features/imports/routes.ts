import { createImport, getImport, getImportSample, listImports } from '@safety/contract';
import { sql } from 'kysely';
import { csvOf } from '../../core/csv';
import { readPage } from '../../core/database/paging';
import { readableFile } from '../../core/files/attachments';
import { notFound } from '../../core/http/refusals';
import { route } from '../../core/http/route';
import { selectRuns } from './progress';
import { importers, runImport } from './run';

export const routes = [
  route(createImport, async (context, { body }) => {
    const path = context.files.pathOf(await readableFile(context, body.fileKey));
    return runImport(context, { ...body, path });
  }),

  route(getImport, (context, { params }) =>
    selectRuns(context).where('id', '=', params.id).executeTakeFirstOrThrow(notFound),
  ),

  route(listImports, (context, { query }) =>
    readPage(
      selectRuns(context).where('dryRun', '=', false),
      { by: sql`started_at`, id: 'id', direction: 'desc' },
      query.cursor,
    ),
  ),

  route(getImportSample, ({ t }, { params }) =>
    Promise.resolve(csvOf([importers[params.kind].sample(t)], t.decimalMark())),
  ),
];
