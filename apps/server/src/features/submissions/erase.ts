import { sql } from 'kysely';
import type { Feature } from '../../core/feature';
import { eraseAttachments } from '../../core/files/erase-files';
import { submissionFiles } from './queries';

export const erase: Feature['erase'] = {
  formDefaults: ({ db, orgId }, { userId }) =>
    db
      .deleteFrom('formDefaults')
      .where((eb) => eb.and({ orgId, userId }))
      .execute(),

  // A signature spells out a name. Its key stays among the answers, to show that the form was signed.
  async submissions(context, { userId, records }) {
    if (records === 'named') return;
    const { rows } = await sql<{ id: string; key: string }>`
      select s.id, s.answers ->> field.key as key
      from submissions s
      join template_versions v
        on (v.org_id, v.template_id, v.version) = (s.org_id, s.template_id, s.template_version)
      join jsonb_to_recordset(v.fields) as field(key text, type text)
        on field.type = 'signature' and s.answers ? field.key
      where s.org_id = ${context.orgId} and s.user_id = ${userId}`.execute(context.db);
    const keys = rows.map(({ key }) => key);
    const signed = rows.map(({ id }) => id);
    await eraseAttachments(context, submissionFiles, signed, keys);
  },
};
