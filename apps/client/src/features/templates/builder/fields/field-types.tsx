import type { DraftField } from '@safety/contract';
import { COLUMN_TYPES, type FieldType } from '@safety/domain';
import Calculator from 'lucide-react-native/icons/calculator';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Hash from 'lucide-react-native/icons/hash';
import Heading from 'lucide-react-native/icons/heading';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Signature from 'lucide-react-native/icons/signature';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Table from 'lucide-react-native/icons/table';
import Type from 'lucide-react-native/icons/type';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Button } from '../../../../ui';
import type { Glyph } from '../../../../ui/icon';
import type { Option } from '../../../../ui/inputs/option-list';
import { usePick } from '../../../../ui/inputs/select';
import type { Editor } from '../model/editor';
import type { Place } from '../model/edits';
import { useFieldStrings } from './strings';

/** In the order in which they are offered. */
export const TYPE_ICONS: Record<FieldType, Glyph> = {
  text: Type,
  select: CircleDot,
  multiselect: ListChecks,
  check: ClipboardCheck,
  checkbox: SquareCheck,
  number: Hash,
  date: Calendar,
  section: Heading,
  group: Table,
  calc: Calculator,
  photo: Camera,
  signature: Signature,
  crew: Users,
};

export function useTypeOptions(inGroup: boolean): Option<FieldType>[] {
  const t = useFieldStrings();
  return (Object.keys(TYPE_ICONS) as FieldType[])
    .filter((type) => !inGroup || COLUMN_TYPES.some((allowed) => allowed === type))
    .map((type) => ({
      value: type,
      label: t(type),
      detail: t(`${type} is for`),
      icon: TYPE_ICONS[type],
    }));
}

/** Returns a function that makes a field into an option of a picker. */
export function useFieldOption(): (field: DraftField) => Option<string> {
  const t = useFieldStrings();
  return ({ id, label, type }) => ({
    value: id,
    label: label || t('unlabelled'),
    icon: TYPE_ICONS[type],
  });
}

interface Props extends Place {
  editor: Editor;
  label: string;
}

export function AddFieldButton({ editor, label, ...place }: Props): ReactNode {
  const pick = usePick();
  const options = useTypeOptions(place.groupId !== undefined);
  async function add(): Promise<void> {
    const type = await pick({ label, options });
    if (type) editor.add(type, place);
  }
  return <Button grow label={label} icon={Plus} onPress={() => void add()} />;
}
