import { IMAGE_TYPES } from '@safety/contract';
import { SECOND } from '@safety/domain';
import ImageIcon from 'lucide-react-native/icons/image';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  chooseFile,
  choosePhoto,
  hasPhotoLibrary,
  UnreadablePhoto,
} from '../../../platform/pickers';
import { readCodeInPicture } from '../../../platform/qr-reader';
import { Button, Notice, Screen, useErrorText } from '../../../ui';
import { CodeCamera } from '../../../ui/camera/code-camera';
import { GateSiteSelect, type GateSite } from './gate-site';
import { useStrings } from './strings';
import { useMayVerify } from './use-check';

/** Time to turn the camera away from the code that was just read. */
const TURN_AWAY_MS = 3 * SECOND;

interface Props {
  site: GateSite;
  lastCode: string | undefined;
  /** Called once at most. */
  onCode: (code: string) => void;
}

export function Scanner({ site, lastCode, onCode }: Props): ReactNode {
  const t = useStrings();
  const errorText = useErrorText();
  const mayVerify = useMayVerify();
  const [problem, setProblem] = useState<string>();
  const [openedAt] = useState(() => performance.now());

  const wanted = useRef(false);
  useEffect(() => {
    wanted.current = true;
    return () => void (wanted.current = false);
  }, []);

  function take(code: string): void {
    if (wanted.current) onCode(code);
    wanted.current = false;
  }

  function see(code: string): void {
    if (code !== lastCode || performance.now() - openedAt > TURN_AWAY_MS) take(code);
  }

  async function readPicture(): Promise<void> {
    setProblem(undefined);
    try {
      const picture = await (hasPhotoLibrary ? choosePhoto() : chooseFile(IMAGE_TYPES));
      if (!picture) return;
      if (!IMAGE_TYPES.includes(picture.type)) throw new UnreadablePhoto();
      const code = await readCodeInPicture(picture.uri);
      if (code === undefined) setProblem(t('nothingInPicture'));
      else take(code);
    } catch (error) {
      setProblem(error instanceof UnreadablePhoto ? t('unreadablePicture') : errorText(error));
    }
  }

  return (
    <Screen
      kind="form"
      title={t('scan')}
      subtitle={t(mayVerify ? 'aimAtAny' : 'aimAtLabel')}
      notice={problem !== undefined && <Notice tone="danger" message={problem} />}
      actions={
        <>
          <Button grow label={t('choosePicture')} icon={ImageIcon} onPress={readPicture} />
          {mayVerify && <Button grow label={t('log')} icon={ScrollText} href="/scan/log" />}
        </>
      }
    >
      <CodeCamera onCode={see} />
      {mayVerify ? <GateSiteSelect {...site} /> : <Notice tone="muted" message={t('labelsOnly')} />}
    </Screen>
  );
}
