import { fileTemplate, getTemplate, putTemplate, type FormTemplate } from '@safety/contract';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback } from 'react';
import { useApiWrite, useSync } from './core';
import type { ItemLook } from './features/folders';
import { defineStrings } from './ui';

const useStrings = defineStrings('template-look', {
  form: 'Form',
  version: 'Version {{version}}',
  edit: 'Edit',
  renameHint: 'A new name is published as the form’s next version.',
  archiveMessage:
    'The form is retired, so nobody can start it. Drafts can still be submitted, and its submissions stay. You can restore it.',
});

/** How a form shows in a folder. */
export function useTemplateLook(): (template: FormTemplate) => ItemLook {
  const t = useStrings();
  const { call } = useSync();
  const write = useApiWrite();
  return useCallback(
    ({ id, version, retired }) => {
      const params = { id };
      const editor = `/templates/${id}`;
      return {
        icon: ClipboardPen,
        href: retired ? editor : `/submissions/new?templateId=${id}`,
        kind: t('form'),
        detail: t('version', { version }),
        filing: {
          actions: [{ label: t('edit'), icon: Pencil, href: editor }],
          renameHint: t('renameHint'),
          archiveMessage: t('archiveMessage'),
          // The device's copy may be behind, and must not be published again over a newer version.
          async rename(title) {
            const current = await call(getTemplate, { params, query: {} });
            const body = { ...current, title, baseVersion: current.version };
            await write(putTemplate, { params, body });
          },
          file: ({ folderId, archived }) =>
            write(fileTemplate, {
              params,
              body: { folderId: folderId ?? undefined, retired: archived },
            }),
        },
      };
    },
    [call, write, t],
  );
}
