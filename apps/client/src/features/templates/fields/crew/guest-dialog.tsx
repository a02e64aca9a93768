import { check, label } from '@safety/contract';
import { signerIdentity } from '@safety/domain';
import { useState, type ReactNode } from 'react';
import { Button, Dialog, TextField, useProblemText } from '../../../../ui';
import { useDialogCancel } from '../../../../ui/navigation/unsaved-guard';
import { useStrings } from '../../strings';
import { useCrew, type CrewProps } from './use-crew';

const asGuest = (name: string): string => signerIdentity({ userId: null, name });

export function GuestDialog({ close, ...props }: CrewProps & { close: () => void }): ReactNode {
  const t = useStrings();
  const problemText = useProblemText();
  const { signers, add } = useCrew(props);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const cancel = useDialogCancel(typed.trim() !== '', close);

  function save(): void {
    const { value: name, problems } = check(label, typed);
    if (problems) return setError(Object.values(problems).map(problemText).join(' '));
    if (signers.some((signer) => asGuest(signer.name) === asGuest(name))) {
      return setError(t('alreadyListed'));
    }
    add([{ userId: null, name }]);
    close();
  }

  return (
    <Dialog
      title={t('addGuest')}
      actions={
        <>
          <Button grow label={t('cancel')} onPress={cancel} />
          <Button grow variant="primary" label={t('add')} onPress={save} />
        </>
      }
    >
      <TextField
        label={t('guestName')}
        hint={t('guestHint')}
        error={error}
        attention={1}
        value={typed}
        onChange={setTyped}
        onSubmit={save}
      />
    </Dialog>
  );
}
