import { MAX_ATTACHMENT_BYTES, VIEWABLE_TYPES } from '@safety/contract';
import { MAX_ATTACHMENTS as max, TOO_MANY_ATTACHMENTS } from '@safety/domain';
import { useSyncExternalStore, type ReactNode } from 'react';
import { FileCard } from '../../core';
import { FilePicker } from '../../core/files/file-picker';
import { Field, formatSize, useProblemText } from '../../ui';
import { ControlGroup } from '../../ui/inputs/field';
import { fileHref } from './addresses';
import type { DraftForm } from './drafts/draft-form';
import { useStrings } from './strings';

export function AttachmentsField({ form }: { form: DraftForm }): ReactNode {
  const t = useStrings();
  const problemText = useProblemText();
  // As text, because each save makes a new array of the same keys.
  const keys = useSyncExternalStore(form.subscribe, () => form.keeper.draft.attachments.join());
  const used = useSyncExternalStore(form.subscribe, () => form.attachmentCount);
  const attention = useSyncExternalStore(form.subscribe, () => form.attentionOn('attachments'));
  return (
    <Field
      label={t('attachments')}
      hint={t('attachmentsHint', { used, max, size: formatSize(MAX_ATTACHMENT_BYTES) })}
      error={used > max ? problemText(TOO_MANY_ATTACHMENTS) : undefined}
      attention={attention}
    >
      {(control) => (
        <ControlGroup {...control}>
          {(keys ? keys.split(',') : []).map((key) => (
            <FileCard
              key={key}
              fileKey={key}
              href={fileHref(key)}
              onRemove={() => form.setAttached(key, false)}
            />
          ))}
          <FilePicker
            types={VIEWABLE_TYPES}
            host={form.pickerHost('attachments')}
            onAdded={(key) => form.setAttached(key, true)}
          />
        </ControlGroup>
      )}
    </Field>
  );
}
