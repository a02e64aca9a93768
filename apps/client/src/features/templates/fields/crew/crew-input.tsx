import { signerIdentity, unsigned, type Signer } from '@safety/domain';
import Eraser from 'lucide-react-native/icons/eraser';
import PenLine from 'lucide-react-native/icons/pen-line';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  Button,
  Column,
  Field,
  IconButton,
  Row,
  Text,
  useConfirm,
  useOverlays,
} from '../../../../ui';
import { ControlGroup } from '../../../../ui/inputs/field';
import { SignOnSheet, type SheetLine } from '../../../../ui/inputs/form-parts';
import { useStrings } from '../../strings';
import type { FieldInputProps } from '../field-view';
import { Signed } from '../images';
import { GuestDialog } from './guest-dialog';
import { PeopleDialog } from './people-dialog';
import { SignerName } from './signer-name';
import { SigningDialog } from './signing-dialog';
import { useCrew } from './use-crew';

export function CrewInput({ field, state, signerBadge, input }: FieldInputProps): ReactNode {
  const t = useStrings();
  const confirm = useConfirm();
  const { ask } = useOverlays();
  const crew = { field, state, signerBadge };
  const { signers, max, replace, remove } = useCrew(crew);
  const waiting = signers.filter(({ signature }) => !signature);

  // An answer that Submit would ask for later would cost everyone their signature.
  async function collect(queue: Signer[]): Promise<void> {
    const unfinished = waiting.length === signers.length && state.firstUnfinished();
    const question = {
      title: t('unfinishedQuestion'),
      message: t('unfinishedMessage'),
      confirmLabel: t('finishFirst'),
      cancelLabel: t('signAnyway'),
    };
    if (unfinished && (await confirm(question))) return state.showProblems(unfinished);
    void ask((close) => <SigningDialog {...crew} queue={queue} close={close} />);
  }

  async function clear(signer: Signer): Promise<void> {
    const question = {
      title: t('clearQuestion'),
      message: t('mustSignAgain', { name: signer.name }),
      confirmLabel: t('clear'),
      destructive: true,
    };
    if (await confirm(question)) replace(unsigned(signer));
  }

  function lineOf(signer: Signer): SheetLine {
    const { userId, name, signature } = signer;
    return {
      id: signerIdentity(signer),
      // Not green once signed, which would read as a verdict on the person.
      tone: signature ? undefined : 'warning',
      who: (
        <>
          <SignerName signer={signer} />
          {userId !== null && signerBadge?.(userId)}
        </>
      ),
      mark: signature ? (
        <>
          <Column grow>
            <Signed small label={name} fileKey={signature} />
          </Column>
          <IconButton
            label={t('clearNamed', { name })}
            icon={Eraser}
            onPress={() => clear(signer)}
          />
        </>
      ) : (
        <>
          <Button grow label={t('sign')} icon={PenLine} onPress={() => void collect([signer])} />
          <IconButton label={t('removeNamed', { name })} icon={X} onPress={() => remove(signer)} />
        </>
      ),
    };
  }

  return (
    <Field {...input} notesFirst>
      {(control) => (
        <ControlGroup {...control}>
          {signers.length > 0 && <SignOnSheet label={field.label} lines={signers.map(lineOf)} />}
          {waiting.length > 1 && (
            <Button
              variant="primary"
              label={t('collect', { total: waiting.length })}
              icon={PenLine}
              onPress={() => void collect(waiting)}
            />
          )}
          {signers.length < max ? (
            <Row gap="sm" wrap>
              <Button
                grow
                label={t('addPeople')}
                icon={Users}
                onPress={() => void ask((close) => <PeopleDialog {...crew} close={close} />)}
              />
              <Button
                grow
                label={t('addGuest')}
                icon={UserPlus}
                onPress={() => void ask((close) => <GuestDialog {...crew} close={close} />)}
              />
            </Row>
          ) : (
            <Text color="muted">{t('full', { max })}</Text>
          )}
        </ControlGroup>
      )}
    </Field>
  );
}
