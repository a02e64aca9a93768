import type { Alert, AlertEvent, Delivery, Page } from '@safety/contract';
import type { RuleSentence, Values } from '@safety/language';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Caller, CallerContext, OrgContext, Services } from '../../core/context';
import { readPage } from '../../core/database/paging';
import type { DB } from '../../core/database/tables';
import type { AlertKind } from '../../core/feature';
import { notFound } from '../../core/http/refusals';
import { isReadable } from '../people';

export function kindOf({ features }: Services, name: string): AlertKind | undefined {
  return features.flatMap(({ alertKinds = [] }) => alertKinds).find((kind) => kind.name === name);
}

const nameOf = (column: string): RawBuilder<string | null> =>
  sql`(select name from users where users.id = ${sql.ref(column)})`;

/** A title is stored in English and apart from its values, which its alert's events share. */
interface StoredAlert extends Alert {
  title: RuleSentence;
  titleValues: Record<string, string>;
}

type Selection = SelectQueryBuilder<DB, 'alerts', StoredAlert>;

export function withTitle({ t }: CallerContext, { titleValues, ...alert }: StoredAlert): Alert {
  return { ...alert, title: t(alert.title, titleValues) };
}

export function selectAlerts({ db, orgId }: Pick<OrgContext, 'db' | 'orgId'>): Selection {
  return db
    .selectFrom('alerts')
    .selectAll()
    .select([
      nameOf('subjectId').as('subjectName'),
      nameOf('acknowledgedBy').as('acknowledgedByName'),
      nameOf('closedBy').as('closedByName'),
      sql<string | null>`case kind when 'lone_worker' then record_id end`.as('sessionId'),
      sql<Alert['state']>`case
        when closed_at is not null then 'closed'
        when acknowledged_at is not null then 'acknowledged'
        else 'open'
      end`.as('state'),
    ])
    .where('orgId', '=', orgId)
    .$narrowType<Pick<StoredAlert, 'title' | 'titleValues'>>();
}

const inInbox = (caller: Caller): RawBuilder<boolean> =>
  sql`alerts.id in (select alert_id from alert_recipients where user_id = ${caller.id})`;

/** An alarm is never in the hands of the person it is about, nor of someone since made a worker. */
const mayAnswer = (caller: Caller): RawBuilder<boolean> =>
  sql`(not urgent or ${caller.role !== 'worker'} and subject_id is distinct from ${caller.id})`;

/** `column` names a record about which the caller has been alerted. */
export function alertedAbout(caller: Caller, column: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} in (
    select record_id from alerts
    where org_id = ${caller.orgId} and ${inInbox(caller)} and ${mayAnswer(caller)}
  )`;
}

/** Also for an admin or the subject's supervisor who was not sent it: they need not wait to act. */
export function readableAlerts(context: CallerContext): Selection {
  const { caller } = context;
  return selectAlerts(context)
    .where(mayAnswer(caller))
    .where((eb) => eb.or([inInbox(caller), isReadable(caller, 'subjectId')]));
}

export async function readAlert(context: CallerContext, id: string): Promise<Alert> {
  const alert = readableAlerts(context).where('id', '=', id);
  return withTitle(context, await alert.executeTakeFirstOrThrow(notFound));
}

/** What most needs an answer comes first, so no number of other alerts can hide an alarm. */
export async function readInbox(
  context: CallerContext,
  cursor: string | undefined,
): Promise<Page<Alert>> {
  const { caller } = context;
  const need = sql`case when closed_at is null
    then 1 + 2 * urgent::int + (acknowledged_at is null)::int else 0 end`;
  const by = sql`${need} * 1e11 + extract(epoch from raised_at)`;
  const inbox = selectAlerts(context).where(inInbox(caller)).where(mayAnswer(caller));
  const page = await readPage(inbox, { by, id: 'id', direction: 'desc' }, cursor);
  return { ...page, items: page.items.map((alert) => withTitle(context, alert)) };
}

export async function readEvents(
  { db, orgId, t }: CallerContext,
  alertId: string,
  cursor: string | undefined,
): Promise<Page<AlertEvent>> {
  const events = db
    .selectFrom('alertEvents as e')
    .select(['kind', 'at', 'message', nameOf('actorId').as('actorName')])
    .select([
      sql<string>`e.id::text`.as('id'),
      sql<Values>`(
        select title_values from alerts a where (a.org_id, a.id) = (e.org_id, e.alert_id)
      )`.as('values'),
      sql<Delivery[]>`to_json(array(
        select json_build_object('id', d.id, 'userId', u.id, 'name', u.name,
          'channel', d.channel, 'result', d.result, 'error', d.error)
        from alert_deliveries d join users u on u.id = d.user_id
        where d.event_id = e.id order by u.name, u.id, d.channel, d.id
      ))`.as('deliveries'),
    ])
    .where((eb) => eb.and({ orgId, alertId }))
    .$narrowType<{ message: RuleSentence }>();
  const page = await readPage(events, { by: sql`e.id`, id: 'e.id', direction: 'desc' }, cursor);
  const items = page.items.map((event) => ({ ...event, message: t(event.message, event.values) }));
  return { ...page, items };
}
