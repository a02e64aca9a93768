import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@safety/language';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../core';
import { useChooseLanguage, useLanguageChoice } from '../../core/language-choice';
import { Choice, useErrorText } from '../../ui';
import { useStrings } from './strings';

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageChoice(): ReactNode {
  const t = useStrings();
  const errorText = useErrorText();
  const choice = useLanguageChoice(useMe());
  const choose = useChooseLanguage();
  const [failure, setFailure] = useState<unknown>();
  return (
    <Choice<Language | 'device'>
      label={t('language')}
      hint={t('languageHint')}
      options={[{ value: 'device', label: t('sameAsDevice') }, ...LANGUAGE_OPTIONS]}
      value={choice ?? 'device'}
      error={failure ? errorText(failure) : undefined}
      onChange={(value) => {
        setFailure(undefined);
        choose(value === 'device' ? null : value).catch(setFailure);
      }}
    />
  );
}
