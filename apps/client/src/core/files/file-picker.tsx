import { MAX_ATTACHMENT_BYTES } from '@safety/contract';
import type { Problem } from '@safety/domain';
import { FileTooLarge } from '@safety/sync';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import {
  chooseFile,
  choosePhoto,
  hasCamera,
  hasPhotoLibrary,
  recoverPhoto,
  takenPhoto,
  UnreadablePdf,
  UnreadablePhoto,
  type PickedFile,
} from '../../platform/pickers';
import {
  Button,
  formatSize,
  Notice,
  Row,
  useErrorText,
  useOverlays,
  useProblemText,
} from '../../ui';
import { PhotoCamera } from '../../ui/camera/photo-camera';
import { Revealed } from '../../ui/inputs/field';
import { useStrings } from '../strings';
import { useSync } from '../sync-context';

type Picker = (onChosen: () => void) => Promise<PickedFile | null>;

/** What a form does around its picker. */
export interface PickerHost {
  /** Why no file can be added now. */
  refusal?: () => Problem | undefined;
  /** Runs `camera`, during which the system may end the app. */
  leaveFor?: (camera: () => Promise<void>) => Promise<void>;
  /** Whether that happened the last time, so that a photo may be waiting. */
  wasInterrupted?: () => boolean;
  /** A file has been chosen, and is in the form when `adding` resolves. */
  onAdding: (adding: Promise<void>) => void;
}

interface Props {
  types: readonly string[];
  host?: PickerHost;
  /** Called once the file is safe on the device. */
  onAdded: (key: string) => void;
}

class WrongType extends Error {}

/** The buttons that attach a file. */
export function FilePicker({ types, host, onAdded }: Props): ReactNode {
  const t = useStrings();
  const errorText = useErrorText();
  const problemText = useProblemText();
  const { files } = useSync();
  const { ask } = useOverlays();
  const [problem, setProblem] = useState<string>();

  function explain(error: unknown): string {
    if (error instanceof FileTooLarge) return t('tooLarge', { limit: formatSize(error.maxBytes) });
    if (error instanceof WrongType)
      return t(types.includes('application/pdf') ? 'photoOrPdfOnly' : 'photoOnly');
    if (error instanceof UnreadablePdf) return t('unreadablePdf');
    return error instanceof UnreadablePhoto ? t('unreadablePhoto') : errorText(error);
  }

  const report = (error: unknown): void => setProblem(explain(error));

  function keep(pick: Picker): Promise<void> {
    const adding: Promise<void> = pick(() => host?.onAdding(adding)).then(async (picked) => {
      if (!picked) return;
      if (!types.includes(picked.type)) throw new WrongType();
      onAdded((await files.add(picked.uri, picked.type, MAX_ATTACHMENT_BYTES)).key);
    });
    return adding;
  }

  const takePhoto: Picker = (onChosen) =>
    takenPhoto(
      ask<string>((close) => <PhotoCamera close={close} />),
      onChosen,
    );

  const keepPhoto = (pick: Picker): Promise<void> =>
    host?.leaveFor?.(() => keep(pick)) ?? keep(pick);

  async function add(work: () => Promise<void>): Promise<void> {
    const refusal = host?.refusal?.();
    setProblem(refusal && problemText(refusal));
    if (!refusal) await work().catch(report);
  }

  const recover = useEffectEvent(() => {
    if (host?.wasInterrupted?.()) keepPhoto(recoverPhoto).catch(report);
  });
  useEffect(() => recover(), []);

  return (
    <Revealed on={problem}>
      <Row gap="sm" wrap>
        {hasCamera && (
          <Button
            grow
            label={t('takePhoto')}
            icon={Camera}
            onPress={() => add(() => keepPhoto(takePhoto))}
          />
        )}
        {hasPhotoLibrary && (
          <Button
            grow
            label={t('choosePhoto')}
            icon={ImageIcon}
            onPress={() => add(() => keepPhoto(choosePhoto))}
          />
        )}
        <Button
          grow
          label={t('chooseFile')}
          icon={Paperclip}
          onPress={() => add(() => keep((onChosen) => chooseFile(types, onChosen)))}
        />
      </Row>
      {problem !== undefined && <Notice tone="danger" message={problem} />}
    </Revealed>
  );
}
