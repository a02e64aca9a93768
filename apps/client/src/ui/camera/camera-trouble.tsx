import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { isWebBuild } from '../../platform/build';
import { Button } from '../button';
import { Notice } from '../status/notice';
import type { CameraProblem } from './camera-feed';
import { useStrings } from './strings';

interface Props {
  problem: CameraProblem;
  /** What the camera is needed for. */
  why: string;
  onRetry: () => void;
}

export function CameraTrouble({ problem, why, onRetry }: Props): ReactNode {
  const t = useStrings();
  const refused = problem === 'refused';
  const how = t(isWebBuild ? 'allowInBrowser' : 'allowOnPhone');
  return (
    <Notice
      tone="warning"
      icon={CameraOff}
      title={t(problem)}
      message={refused ? `${why} ${how}` : t(`${problem}Message`)}
    >
      {refused && !isWebBuild && (
        <Button
          variant="primary"
          label={t('openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
      <Button label={t('tryAgain')} onPress={onRetry} />
    </Notice>
  );
}
