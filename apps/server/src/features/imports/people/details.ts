import { emailAddress, label, personDetailsSchema, type Role } from '@safety/contract';
import { spellingKey } from '@safety/domain';
import type { PersonToStore } from '../../people';
import { checked, Rejection, type Described } from '../ledger';
import { newer } from '../lookup';
import { inOrder, NAME_FIELDS, valueIn, type Who } from '../roster';
import type { SheetRow } from '../sheets/header-row';
import type { Table } from '../table';
import type { Place } from './placement';

const ROLE_WORDS = new Map<string, Role>([
  ['worker', 'worker'],
  ['employee', 'worker'],
  ['user', 'worker'],
  ['supervisor', 'supervisor'],
  ['admin', 'admin'],
  ['administrator', 'admin'],
]);
export const roleIn = (text: string): Role | undefined => ROLE_WORDS.get(spellingKey(text));

const ACTIVE = /^(y|yes|true|1|active|current|employed|enabled|oui|actif|si|activo)$/;
const INACTIVE =
  /^(n|no|false|0|inactive|deactivated|disabled|terminated|left|former|non|inactif)$/;
export function activeIn(text: string): boolean | undefined {
  const word = spellingKey(text);
  return ACTIVE.test(word) || (INACTIVE.test(word) ? false : undefined);
}

export const NOBODY: Omit<PersonToStore, 'id'> = {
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
    newer(was[field], checked(shape[field], valueIn(table, row, field), field) ?? '');
  function oneOf<T>(field: 'role' | 'active', read: (text: string) => T, advice: string): T {
    const value = read(table.text(row, field));
    if (value === undefined && table.text(row, field)) throw new Rejection(field, advice);
    return value;
  }

  const sameName = newer(inOrder(was.name), inOrder(who.name)) === inOrder(was.name);
  const name = sameName ? was.name : who.name;
  return {
    ...was,
    name: checked(label, name, table.column(...NAME_FIELDS) ?? 'person'),
    email: who.email ? checked(emailAddress, who.email, 'email') : was.email,
    employeeNumber: free('employeeNumber'),
    jobTitle: free('jobTitle'),
    phone: free('phone'),
    role: oneOf('role', roleIn, 'Write worker, supervisor or admin.') ?? was.role,
    active: oneOf('active', activeIn, 'Write active or inactive.') ?? was.active,
  };
}

export function describePerson(person: PersonToStore, { site, teams }: Place): Described {
  return {
    Name: person.name,
    'E-mail': person.email ?? '',
    'Employee number': person.employeeNumber ?? '',
    'Job title': person.jobTitle ?? '',
    Phone: person.phone ?? '',
    Site: site?.name ?? '',
    Teams: teams
      .map(({ name }) => name)
      .sort()
      .join('; '),
    Role: person.role,
    Status: person.active ? 'active' : 'deactivated',
  };
}
