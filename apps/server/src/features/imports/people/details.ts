import { emailAddress, label, personDetailsSchema, ROLES, type Role } from '@safety/contract';
import { spellingKey } from '@safety/domain';
import { LANGUAGE_NAMES, type Sentence } from '@safety/language';
import { ROLE_WORDS } from '../../../core/cells';
import type { Translate } from '../../../core/language';
import type { PersonToStore } from '../../people';
import { checked, Rejection, type Described } from '../ledger';
import { overwrite } from '../lookup';
import { firstNameFirst } from '../names';
import { NAME_FIELDS, valueIn, type Who } from '../roster';
import type { SheetRow } from '../sheets/header-row';
import { activeIn } from '../sheets/words';
import type { Table } from '../table';
import type { Place } from './placement';

const ROLE_SPELLINGS: Record<Role, RegExp> = {
  worker: /^(worker|travailleu(r|se)|trabajadora?)$/,
  supervisor: /^(supervisora?|superviseu(re?|se))$/,
  admin: /^admin(istra(tor|teur|trice|dora?))?$/,
};
/** A supervisor is an employee and a user too, so those words demote nobody. */
const ANY_ROLE = /^(employee?|user|utilisat(eur|rice)|(emplead|usuari)[oa])$/;

export function roleIn(text: string, was: Role = 'worker'): Role | undefined {
  const word = spellingKey(text);
  return ANY_ROLE.test(word) ? was : ROLES.find((role) => ROLE_SPELLINGS[role].test(word));
}

export const NOBODY: Omit<PersonToStore, 'id' | 'language'> = {
  name: '',
  email: null,
  employeeNumber: null,
  jobTitle: null,
  phone: null,
  siteId: null,
  role: 'worker',
  active: true,
};

/** A person's details, with what a row says laid over them. */
export function detailsIn(
  table: Table,
  row: SheetRow,
  who: Who,
  was: PersonToStore,
): PersonToStore {
  const { shape } = personDetailsSchema;
  const free = (field: 'employeeNumber' | 'jobTitle' | 'phone'): string | null =>
    overwrite(was[field], checked(shape[field], valueIn(table, row, field), field) ?? '');
  function oneOf<Field extends 'role' | 'active'>(
    field: Field,
    read: (text: string, was: PersonToStore[Field]) => PersonToStore[Field] | undefined,
    advice: Sentence,
  ): PersonToStore[Field] {
    const value = table.text(row, field) ? read(table.text(row, field), was[field]) : was[field];
    if (value === undefined) throw new Rejection(field, advice);
    return value;
  }

  const role = oneOf('role', roleIn, 'Write worker or supervisor.');
  // In another system's file, "Admin" is an office job or a right in that system.
  if (role === 'admin' && was.role !== 'admin' && !table.isExported(row)) {
    throw new Rejection('role', 'Write worker or supervisor. Admins are made under People.');
  }

  const readActive = (text: string): boolean | undefined =>
    activeIn(text, table.column('active')?.heading, was.active);
  const sameName =
    overwrite(firstNameFirst(was.name), firstNameFirst(who.name)) === firstNameFirst(was.name);
  const name = sameName ? was.name : who.name;
  return {
    ...was,
    name: checked(label, name, table.column(...NAME_FIELDS) ?? 'person'),
    email: who.email ? checked(emailAddress, who.email, 'email') : was.email,
    employeeNumber: free('employeeNumber'),
    jobTitle: free('jobTitle'),
    phone: free('phone'),
    role,
    active: oneOf('active', readActive, 'Write active or inactive.'),
  };
}

export function describePerson(
  t: Translate,
  person: PersonToStore,
  { site, teams }: Place,
): Described {
  return {
    [t('Name')]: person.name,
    [t('E-mail')]: person.email ?? '',
    [t('Employee number')]: person.employeeNumber ?? '',
    [t('Job title')]: person.jobTitle ?? '',
    [t('Phone')]: person.phone ?? '',
    [t('Site')]: site?.name ?? '',
    [t('Teams')]: teams
      .map(({ name }) => name)
      .sort()
      .join('; '),
    [t('Role')]: t(ROLE_WORDS[person.role]),
    [t('Status')]: t(person.active ? 'active' : 'deactivated'),
    [t('Language')]: LANGUAGE_NAMES[person.language],
  };
}
