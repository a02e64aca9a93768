import { emailAddress, label, personDetailsSchema, type Role } from '@safety/contract';
import { spellingKey } from '@safety/domain';
import type { PersonToStore } from '../../people';
import { checked, Rejection, type Described } from '../ledger';
import { newer } from '../lookup';
import { inOrder, NAME_FIELDS, valueIn, type Who } from '../roster';
import type { SheetRow } from '../sheets/header-row';
import { activeIn } from '../sheets/words';
import type { Table } from '../table';
import type { Place } from './placement';

const ROLE_WORDS = new Map<string, Role>([
  ['worker', 'worker'],
  ['travailleur', 'worker'],
  ['supervisor', 'supervisor'],
  ['superviseur', 'supervisor'],
  ['admin', 'admin'],
  ['administrator', 'admin'],
]);
/** A supervisor is an employee and a user too, so those words demote nobody. */
export const roleIn = (text: string, was: Role = 'worker'): Role | undefined =>
  /^(employee?|user)$/.test(spellingKey(text)) ? was : ROLE_WORDS.get(spellingKey(text));

export const NOBODY: Omit<PersonToStore, 'id'> = {
  name: '',
  email: null,
  employeeNumber: null,
  jobTitle: null,
  phone: null,
  siteId: null,
  role: 'worker',
  language: 'en',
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
  function oneOf<Field extends 'role' | 'active'>(
    field: Field,
    read: (text: string, was: PersonToStore[Field]) => PersonToStore[Field] | undefined,
    advice: string,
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

  const sameName = newer(inOrder(was.name), inOrder(who.name)) === inOrder(was.name);
  const name = sameName ? was.name : who.name;
  return {
    ...was,
    name: checked(label, name, table.column(...NAME_FIELDS) ?? 'person'),
    email: who.email ? checked(emailAddress, who.email, 'email') : was.email,
    employeeNumber: free('employeeNumber'),
    jobTitle: free('jobTitle'),
    phone: free('phone'),
    role,
    active: oneOf('active', activeIn, 'Write active or inactive.'),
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
