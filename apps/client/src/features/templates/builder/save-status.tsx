import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { Icon, Row, Text } from '../../../ui';
import { useAuthorship } from './data';
import type { SaveState } from './model/save-state';
import { useStrings } from './strings';

const LOOKS = {
  saved: { glyph: CircleCheck, color: 'valid' },
  saving: { glyph: CloudUpload, color: 'muted' },
  failed: { glyph: CircleAlert, color: 'danger' },
  clash: { glyph: CircleAlert, color: 'danger' },
} as const;

export function SaveStatus({ state }: { state: SaveState }): ReactNode {
  const t = useStrings();
  const authorship = useAuthorship();
  const { status, draftId, content, kept } = state;
  const { draft, published } = state.bench;

  function words(): string | null {
    if (status === 'saving') return t('saving');
    if (status !== 'saved') return t(kept === content ? 'keptHere' : 'notSaved');
    if (draft && !state.edited) return t('savedBy', authorship(draft));
    return draftId ? t('saved') : published && t('publishedBy', authorship(published));
  }

  const line = words();
  if (!line) return null;
  return (
    <Row gap="sm">
      <Icon {...LOOKS[status]} size={18} />
      <Text variant="label" color={LOOKS[status].color}>
        {line}
      </Text>
    </Row>
  );
}
