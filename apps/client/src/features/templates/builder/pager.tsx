import type { DraftField } from '@safety/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Column, IconButton, Row, Select } from '../../../ui';
import { FIELDS_PER_PAGE, lastPage } from './model/pages';
import { useStrings } from './strings';

export interface Paged {
  fields: DraftField[];
  page: number;
  onTurn: (page: number) => void;
}

/** Draws nothing for a form that fits on one page. */
export function Pager({ fields, page, onTurn }: Paged): ReactNode {
  const t = useStrings();
  const last = lastPage(fields);
  if (last === 0) return null;
  const total = fields.length;
  const options = Array.from({ length: last + 1 }, (_, index) => {
    const start = index * FIELDS_PER_PAGE;
    const range = { from: start + 1, to: Math.min(start + FIELDS_PER_PAGE, total), total };
    return { value: String(index), label: t('range', range), detail: fields[start]?.label };
  });
  return (
    <Row gap="xs">
      <IconButton
        label={t('earlierFields')}
        icon={ChevronLeft}
        disabled={page === 0}
        onPress={() => onTurn(page - 1)}
      />
      <Column grow>
        <Select
          unlabelled
          label={t('fields')}
          options={options}
          clearable={false}
          value={String(page)}
          onChange={(chosen) => onTurn(Number(chosen))}
        />
      </Column>
      <IconButton
        label={t('laterFields')}
        icon={ChevronRight}
        disabled={page === last}
        onPress={() => onTurn(page + 1)}
      />
    </Row>
  );
}
