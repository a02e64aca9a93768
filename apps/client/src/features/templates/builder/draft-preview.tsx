import type { DraftField } from '@safety/contract';
import type { FieldDef } from '@safety/domain';
import { memo, useMemo, type ReactNode } from 'react';
import { Notice, Text } from '../../../ui';
import { decimalMark } from '../../../ui/language/current';
import { FormPreview } from '../form-preview';
import { useFieldStrings } from './fields/strings';
import { definitionsOf } from './model/convert';
import { groupOf, mapFields } from './model/outline';
import { selfContained } from './model/pages';
import { Pager, type Paged } from './pager';
import { useStrings } from './strings';

const drawn = new WeakMap<object, FieldDef>();

/** A field that has not changed gets the same object as before, and so is not drawn again. */
function previewOf(fields: DraftField[], label: string): FieldDef[] {
  const named = mapFields(fields, (field) => (field.label.trim() ? field : { ...field, label }));
  return definitionsOf(named, decimalMark()).map((definition, index) => {
    const field = fields[index] ?? definition;
    const before = drawn.get(field);
    if (before && JSON.stringify(before) === JSON.stringify(definition)) return before;
    drawn.set(field, definition);
    return definition;
  });
}

interface PagePreviewProps extends Omit<Paged, 'onTurn'> {
  /** The field to keep in view. */
  openId?: string;
}

const PagePreview = memo(function PagePreview({
  fields,
  page,
  openId,
}: PagePreviewProps): ReactNode {
  const label = useFieldStrings()('unlabelled');
  const shown = useMemo(() => previewOf(selfContained(fields, page), label), [fields, page, label]);
  const open = groupOf(fields, openId ?? '') ?? fields.find(({ id }) => id === openId);
  return <FormPreview fields={shown} reveal={open?.key} />;
});

interface Props extends Paged, PagePreviewProps {
  unfinished?: number;
}

export function DraftPreview({ openId, unfinished = 0, ...paged }: Props): ReactNode {
  const t = useStrings();
  const { fields, page } = paged;
  return (
    <>
      <Text variant="small" color="muted">
        {t(fields.length > 0 ? 'previewHint' : 'previewEmpty')}
      </Text>
      <Pager {...paged} />
      <PagePreview fields={fields} page={page} openId={openId} />
      {unfinished > 0 && <Notice tone="muted" message={t('previewLacks', { count: unfinished })} />}
    </>
  );
}
