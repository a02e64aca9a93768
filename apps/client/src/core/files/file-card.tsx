import { IMAGE_TYPES } from '@safety/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  Column,
  formatSize,
  Icon,
  IconButton,
  Row,
  Text,
  Thumbnail,
  useConfirm,
} from '../../ui';
import { useStrings } from '../strings';
import { useFile } from './use-file';

interface Props {
  fileKey: string;
  /** The address of the screen that shows it. */
  href?: string;
  /** Called once the person has confirmed. */
  onRemove?: () => void;
}

/** An attached file. */
export function FileCard({ fileKey, href, onRemove }: Props): ReactNode {
  const t = useStrings();
  const confirm = useConfirm();
  const { data: file, error } = useFile(fileKey);
  const isImage = IMAGE_TYPES.includes(file?.type ?? '');
  const name = t(isImage ? 'photo' : file?.type === 'application/pdf' ? 'pdf' : 'file');

  async function remove(): Promise<void> {
    if (await confirm({ title: t('removeQuestion'), confirmLabel: t('remove'), destructive: true }))
      onRemove?.();
  }

  return (
    <Card>
      <Row justify="space-between" gap="sm" wrap>
        <Row>
          {isImage ? (
            <Thumbnail uri={file?.uri} />
          ) : (
            <Icon glyph={FileText} color="primary" size={32} />
          )}
          <Column gap="none">
            <Text variant="strong">{name}</Text>
            {file && (
              <Text variant="stamp" color="muted">
                {formatSize(file.size)}
              </Text>
            )}
          </Column>
        </Row>
        <Row gap="xs">
          {href !== undefined && <Button label={t('view')} href={href} />}
          {onRemove && (
            <IconButton label={t('removeFile', { name })} icon={Trash} onPress={remove} />
          )}
        </Row>
      </Row>
      {error ? (
        <Text variant="small" color="muted">
          {t('notOnDevice')}
        </Text>
      ) : null}
    </Card>
  );
}
