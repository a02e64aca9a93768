import { MAX_ATTACHMENT_BYTES } from '@safety/contract';
import { FileTooLarge } from '@safety/sync';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactNode } from 'react';
import {
  CameraRefused,
  chooseFile,
  choosePhoto,
  hasCamera,
  hasPhotoLibrary,
  takePhoto,
  UnreadablePhoto,
  type PickedFile,
} from '../../platform/pickers';
import { Button, Column, formatSize, Notice, Row, useErrorText } from '../../ui';
import { useStrings } from '../strings';
import { useSync } from '../sync-context';

interface Props {
  types: readonly string[];
  /** Called once the file is safe on the device. */
  onAdded: (key: string) => void;
}

/** The buttons that attach a file. */
export function FilePicker({ types, onAdded }: Props): ReactNode {
  const t = useStrings();
  const errorText = useErrorText();
  const { files } = useSync();
  const [problem, setProblem] = useState<string>();

  function explain(error: unknown): string {
    if (error instanceof FileTooLarge) return t('tooLarge', { limit: formatSize(error.maxBytes) });
    if (error instanceof CameraRefused) return t('cameraRefused');
    return error instanceof UnreadablePhoto ? t('unreadablePhoto') : errorText(error);
  }

  async function add(pick: () => Promise<PickedFile | null>): Promise<void> {
    setProblem(undefined);
    try {
      const picked = await pick();
      if (!picked) return;
      if (!types.includes(picked.type)) return setProblem(t('wrongType'));
      onAdded((await files.add(picked.uri, picked.type, MAX_ATTACHMENT_BYTES)).key);
    } catch (error) {
      setProblem(explain(error));
    }
  }

  return (
    <Column gap="sm">
      <Row gap="sm" wrap>
        {hasCamera && (
          <Button grow label={t('takePhoto')} icon={Camera} onPress={() => add(takePhoto)} />
        )}
        {hasPhotoLibrary && (
          <Button grow label={t('choosePhoto')} icon={ImageIcon} onPress={() => add(choosePhoto)} />
        )}
        <Button
          grow
          label={t('chooseFile')}
          icon={Paperclip}
          onPress={() => add(() => chooseFile(types))}
        />
      </Row>
      {problem !== undefined && <Notice tone="danger" message={problem} />}
    </Column>
  );
}
