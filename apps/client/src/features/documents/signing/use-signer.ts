import type { Document } from '@safety/contract';
import { useLocalSearchParams } from 'expo-router';
import { useMe } from '../../../core';
import { useManagedPeople } from '../../people';
import { useSignOffs, type ShownSignOff } from '../sign-offs';

interface Signer {
  id: string;
  name: string;
  isMe: boolean;
  signOff: ShownSignOff | undefined;
  hasSigned: boolean;
}

/**
 * Whose signature the open document is about: the person whom the address names, or else the
 * signed-in person if they were asked or have signed.
 */
export function useSigner({ id, revision }: Document): Signer | undefined {
  const me = useMe();
  const { signer: named } = useLocalSearchParams<{ signer?: string }>();
  const people = useManagedPeople();
  const signOffs = useSignOffs();
  const person = named ? people?.get(named) : me;
  if (!person || !signOffs) return undefined;

  const signOff = signOffs.find((one) => one.documentId === id && one.userId === person.id);
  const hasSigned = (signOff?.signedRevision ?? 0) >= revision;
  if (!named && !signOff?.asked && !hasSigned) return undefined;
  return { id: person.id, name: person.name, isMe: person.id === me.id, signOff, hasSigned };
}
