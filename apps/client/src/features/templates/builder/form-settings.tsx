import type { DraftContent } from '@safety/contract';
import { useState, type ReactNode } from 'react';
import { Card, Select, SideBySide, TextField, useProblemText } from '../../../ui';
import type { FieldProps } from '../../../ui/inputs/field';
import { FolderField } from '../../folders';
import type { Editor, EditorState } from './model/editor';
import type { Faults } from './model/verdict';
import { useStrings } from './strings';

/** Each in its own words, so the list needs no translation. */
const LANGUAGES = Object.entries({
  en: 'English',
  fr: 'Français',
  es: 'Español',
  pt: 'Português',
  de: 'Deutsch',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  tl: 'Tagalog',
  vi: 'Tiếng Việt',
  uk: 'Українська',
  ar: 'العربية',
  hi: 'हिन्दी',
  pa: 'ਪੰਜਾਬੀ',
  zh: '中文',
}).map(([value, label]) => ({ value, label }));
const OTHER = 'other';

interface Props {
  editor: Editor;
  content: DraftContent;
  faults: Faults;
  pointer: EditorState['pointer'];
}

export function FormSettings({ editor, content, faults, pointer }: Props): ReactNode {
  const t = useStrings();
  const problemText = useProblemText();
  const [typingCode, setTypingCode] = useState(false);
  const byCode = typingCode || !LANGUAGES.some(({ value }) => value === content.language);

  const marks = (name: keyof DraftContent): Omit<FieldProps, 'label'> => ({
    error: faults[name] && problemText(faults[name]),
    attention: pointer && !pointer.id && pointer.property === name ? pointer.count : 0,
  });

  function chooseLanguage(chosen: string | null): void {
    setTypingCode(chosen === OTHER);
    if (chosen && chosen !== OTHER) editor.edit({ language: chosen });
  }
  function typeCode(language: string): void {
    setTypingCode(true);
    editor.edit({ language }, 'language');
  }

  return (
    <Card>
      <TextField
        label={t('title')}
        value={content.title}
        onChange={(title) => editor.edit({ title }, 'title')}
        {...marks('title')}
      />
      <SideBySide
        gap="lg"
        first={
          <FolderField
            label={t('folder')}
            value={content.folderId}
            onChange={(folderId) => editor.edit({ folderId })}
            {...marks('folderId')}
          />
        }
        second={
          <Select
            label={t('language')}
            options={[...LANGUAGES, { value: OTHER, label: t('otherLanguage') }]}
            clearable={false}
            value={byCode ? OTHER : content.language}
            onChange={chooseLanguage}
          />
        }
      />
      {byCode && (
        <TextField
          label={t('languageCode')}
          hint={t('languageCodeHint')}
          kind="verbatim"
          value={content.language}
          onChange={typeCode}
          {...marks('language')}
        />
      )}
    </Card>
  );
}
