import type { DraftField } from '@safety/contract';
import { memo, useDeferredValue, useMemo, type ReactNode } from 'react';
import { Notice, Text } from '../../../ui';
import { decimalMark } from '../../../ui/i18n';
import { FormPreview } from '../form-preview';
import { useFieldStrings } from './fields/strings';
import { definitionsOf } from './model/convert';
import { groupOf, mapFields } from './model/outline';
import { useStrings } from './strings';

interface Props {
  fields: DraftField[];
  /** The field to keep in view. */
  openId?: string;
}

const Trial = memo(function Trial({ fields, openId }: Props): ReactNode {
  const label = useFieldStrings()('unlabelled');
  const definitions = useMemo(() => {
    const named = mapFields(fields, (field) => (field.label.trim() ? field : { ...field, label }));
    return definitionsOf(named, decimalMark);
  }, [fields, label]);
  const open = groupOf(fields, openId ?? '') ?? fields.find(({ id }) => id === openId);
  return <FormPreview fields={definitions} reveal={open?.key} />;
});

/** It follows the fields a moment later, so that typing never waits for it. */
export function DraftPreview({
  fields,
  openId,
  unfinished = 0,
}: Props & { unfinished?: number }): ReactNode {
  const t = useStrings();
  return (
    <>
      <Text variant="small" color="muted">
        {t(fields.length > 0 ? 'previewHint' : 'previewEmpty')}
      </Text>
      <Trial fields={useDeferredValue(fields)} openId={useDeferredValue(openId)} />
      {unfinished > 0 && <Notice tone="muted" message={t('previewLacks', { count: unfinished })} />}
    </>
  );
}
