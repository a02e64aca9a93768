import { saveTemplateDraft, type DraftContent } from '@safety/contract';
import { v4 as uuid } from 'uuid';
import { useApiWrite } from '../../../core';
import { formatMoment } from '../../../ui';
import { useStrings } from './strings';

/** Returns a function that saves `content` as the draft of a new template, and gives its id. */
export function useStartForm(): (content: DraftContent) => Promise<string> {
  const write = useApiWrite();
  return async (content) => {
    const id = uuid();
    const body = { draftId: uuid(), after: null, baseVersion: 0, content };
    await write(saveTemplateDraft, { params: { id }, body });
    return id;
  };
}

export const builderHref = (id: string): string => `/templates/${id}`;

/** Who and when, ready for a sentence. */
export function useAuthorship(): (of: { by: string | null; at: string }) => {
  by: string;
  at: string;
} {
  const t = useStrings();
  return ({ by, at }) => ({ by: by ?? t('someone'), at: formatMoment(at) });
}
