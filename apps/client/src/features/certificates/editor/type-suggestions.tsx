import { suggestTypes } from '@safety/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { Button, Row } from '../../../ui';
import { usePick } from '../../../ui/inputs/select';
import { useCertificateTypes } from '../data';
import { useStrings } from './strings';

const MOST_SUGGESTIONS = 3;

interface Props {
  typed: string;
  onChoose: (name: string) => void;
}

/** The types that the name typed so far may mean, or else a way to look through them all. */
export function TypeSuggestions({ typed, onChoose }: Props): ReactNode {
  const t = useStrings();
  const pick = usePick();
  const offered = useCertificateTypes()?.all.filter(({ retired }) => !retired) ?? [];
  if (offered.length === 0) return null;
  const likely = typed.trim() ? suggestTypes(offered, typed).slice(0, MOST_SUGGESTIONS) : [];

  async function browse(): Promise<void> {
    const options = offered.map(({ name, topic }) => ({
      value: name,
      label: name,
      detail: topic ?? undefined,
    }));
    const name = await pick({ label: t('chooseType'), options });
    if (name) onChoose(name);
  }

  return (
    <Row gap="sm" wrap>
      {likely.map(({ id, name }) => (
        <Button key={id} label={name} icon={Tag} onPress={() => onChoose(name)} />
      ))}
      {likely.length === 0 && (
        <Button label={t('chooseType')} icon={ListChecks} onPress={() => void browse()} />
      )}
    </Row>
  );
}
