import type { listMatrix, MatrixRow, Page } from '@safety/contract';
import { readiness, type CalendarDate } from '@safety/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { z } from 'zod';
import type { CallerContext } from '../../../core/context';
import { readPage } from '../../../core/database/paging';
import { isAnyOf } from '../../../core/database/sql';
import type { DB } from '../../../core/database/tables';
import { NAME_ORDER } from '../../people';
import { dayAsked, readEvidence } from '../readiness';
import { selectRequirements } from '../requirements';
import { peopleMatching } from './people';
import { matrixTotals } from './totals';

const BATCH = 100;

type Person = Omit<MatrixRow, 'status' | 'cells'>;

function selectPeople({ db, orgId }: CallerContext): SelectQueryBuilder<DB, 'users', Person> {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'jobTitle', 'siteId', 'employeeNumber'])
    .where('orgId', '=', orgId);
}

async function rowsOf(
  context: CallerContext,
  people: readonly Person[],
  date: CalendarDate,
): Promise<MatrixRow[]> {
  const asOf = { date, timeZone: context.caller.timeZone };
  const userIds = people.map(({ id }) => id);
  const [requirements, evidenceOf] = await Promise.all([
    selectRequirements(context).execute(),
    readEvidence(context, userIds),
  ]);
  return people.map((person) => {
    const { status, standings } = readiness(requirements, person, evidenceOf(person.id), asOf);
    return { ...person, status, cells: standings };
  });
}

export async function matrixPage(
  context: CallerContext,
  { cursor, userIds, ...filter }: z.output<typeof listMatrix.query>,
): Promise<Page<MatrixRow>> {
  const date = dayAsked(context, filter.date);
  let query = selectPeople(context).where(await peopleMatching(context, filter));
  if (userIds) query = query.where(isAnyOf('id', userIds.split(',')));
  if (filter.status ?? filter.lacking) {
    query = query.where(isAnyOf('id', (await matrixTotals(context, filter)).userIds));
  }
  const page = await readPage(query, { by: NAME_ORDER, id: 'id' }, cursor);
  return { ...page, items: await rowsOf(context, page.items, date) };
}

/** For an export: the rows that `matrixTotals` counted, by name. No connection is held between batches. */
export async function* matrixBatches(
  context: CallerContext,
  { userIds, date }: { userIds: readonly string[]; date: CalendarDate },
): AsyncGenerator<MatrixRow[]> {
  for (let start = 0; start < userIds.length; start += BATCH) {
    const people = await selectPeople(context)
      .where(isAnyOf('id', userIds.slice(start, start + BATCH)))
      .orderBy(NAME_ORDER)
      .orderBy('id')
      .execute();
    yield await rowsOf(context, people, date);
  }
}
