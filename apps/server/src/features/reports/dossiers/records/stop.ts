import type { AssetStop } from '@safety/contract';
import { assetTitle, type Instant } from '@safety/domain';
import type { Sentence } from '@safety/language';
import { sql } from 'kysely';
import type { Content } from 'pdfmake/interfaces';
import { findAsset, readStop, selectStops } from '../../../assets';
import { filterSubmissions } from '../../../submissions';
import type { Dossier } from '../dossier';
import { aside, facts, heading, stamp, strong, table, tag, type Tone } from '../layout';
import { namesOf, placeOf, type Printing } from '../printing';

/** Clearing a stop returns its asset to service only if no other stands at that moment. */
async function outcomeOf(
  printing: Printing,
  { assetId, returnedAt }: AssetStop,
): Promise<[Tone, Sentence]> {
  if (!returnedAt) return ['danger', 'Still out of service'];
  const standing = await selectStops(printing)
    .where('assetId', '=', assetId)
    .where('at', '<=', returnedAt)
    .where(sql<boolean>`(returned_at <= ${returnedAt}) is not true`)
    .executeTakeFirst();
  return standing
    ? ['warning', 'Cleared, but another fault kept it out of service']
    : ['valid', 'Returned to service'];
}

/** Everyone may read a stop, but not the form that it came from. */
export async function stopDossier(printing: Printing, id: string): Promise<Dossier> {
  const { t, time } = printing;
  const stop = await readStop(printing, id);
  const { assetId, userId, returnedAt, returnedBy, returnReason } = stop;
  const asset = await findAsset(printing, assetId);
  const form = await filterSubmissions(printing, {})
    .where('id', '=', stop.submissionId)
    .executeTakeFirst();
  const nameOf = await namesOf(printing, [userId, returnedBy]);
  const [tone, outcome] = await outcomeOf(printing, stop);

  const step = (event: Sentence, at: Instant, name: string, reason: string): Content[] => [
    stamp(time(at)),
    [strong(t(event)), aside(t('By {{name}}', { name })), t('Reason: {{reason}}', { reason })],
  ];
  const person = nameOf(userId);
  const rows = [step('Taken out of service', stop.at, person, stop.reason)];
  if (returnedAt) rows.push(step(outcome, returnedAt, nameOf(returnedBy), returnReason ?? ''));
  const content = [
    facts(t, [
      ...(await placeOf(printing, { siteId: form?.siteId, assetId })),
      ['Serial number', asset?.serial],
      ['From the form', form?.title],
    ]),
    tag(tone, t(outcome)),
    heading(t('Timeline')),
    table(t, ['When', 'Event'], [3.5, 7.5], rows),
  ];
  const title = asset ? assetTitle(asset) : t('Unnamed');
  const date = printing.day(stop.at);
  const path = [t('Out of service'), `${date} ${title}`];
  return { id, kind: 'Time out of service', title, person, date, path, content };
}
