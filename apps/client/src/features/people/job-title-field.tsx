import { foldText, jobTitleKey, matcherFor } from '@safety/domain';
import type { ReactNode } from 'react';
import { Button, Column, Row, TextField, type InputBinding } from '../../ui';
import { useJobTitles } from './job-titles';
import { useStrings } from './strings';

const MOST_SUGGESTIONS = 3;

/** Suggests the titles in use, since another wording would escape their requirements. */
export function JobTitleField(field: InputBinding<string>): ReactNode {
  const t = useStrings();
  const inUse = useJobTitles();
  const typed = field.value.trim();
  const matches = matcherFor(typed);
  const isNew = typed !== '' && inUse?.has(jobTitleKey(typed)) === false;
  const likely = isNew ? [...inUse.values()].filter(({ title }) => matches(foldText(title))) : [];
  return (
    <Column gap="sm">
      <TextField
        label={t('jobTitle')}
        mark="optional"
        hint={t(isNew ? 'newJobTitleHint' : 'jobTitleHint')}
        {...field}
      />
      {likely.length > 0 && (
        <Row gap="sm" wrap>
          {likely.slice(0, MOST_SUGGESTIONS).map(({ title }) => (
            <Button key={title} label={title} onPress={() => field.onChange(title)} />
          ))}
        </Row>
      )}
    </Column>
  );
}
