import { MAX_ROWS, signerIdentity, signersOf, unsigned, type Signer } from '@safety/domain';
import { useSyncExternalStore } from 'react';
import type { FieldInputProps } from '../field-view';

export type CrewProps = Pick<FieldInputProps, 'field' | 'state' | 'signerBadge'>;
type Person = Pick<Signer, 'userId' | 'name'>;

interface Crew {
  signers: Signer[];
  max: number;
  add: (people: readonly Person[]) => void;
  replace: (signer: Signer) => void;
  remove: (person: Person) => void;
}

const isPerson = (a: Person, b: Person): boolean => signerIdentity(a) === signerIdentity(b);

/** One crew sign-on, for its field and its dialogs. Each change starts from the latest list. */
export function useCrew({ field: { key, max }, state }: CrewProps): Crew {
  const { answer } = useSyncExternalStore(state.subscribe, () => state.field(key));
  const change = (edit: (signers: Signer[]) => Signer[]): void =>
    void state.answer(key, edit(signersOf(state.answers[key])));
  return {
    signers: signersOf(answer),
    max: max ?? MAX_ROWS,
    add: (people) =>
      change((signers) => [
        ...signers,
        ...people.filter((person) => !signers.some((one) => isPerson(one, person))).map(unsigned),
      ]),
    replace: (signer) =>
      change((signers) => signers.map((one) => (isPerson(one, signer) ? signer : one))),
    remove: (person) => change((signers) => signers.filter((one) => !isPerson(one, person))),
  };
}
