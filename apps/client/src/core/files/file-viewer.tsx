import type { ReactNode } from 'react';
import { Failed, FileView, Inset, Loading, Progress } from '../../ui';
import { useStrings } from '../strings';
import { useFile } from './use-file';

interface Props {
  fileKey: string;
  label: string;
  onShown?: (shown: boolean) => void;
}

/** Fills a screen of the kind `fill` with a picture or PDF. */
export function FileViewer({ fileKey, ...view }: Props): ReactNode {
  const t = useStrings();
  const { data, error, refetch, progress } = useFile(fileKey);
  if (data) return <FileView key={data.uri} uri={data.uri} type={data.type} {...view} />;
  if (error)
    return (
      <Inset>
        <Failed error={error} refetch={refetch} />
      </Inset>
    );
  return progress === undefined ? (
    <Loading />
  ) : (
    <Inset>
      <Progress label={t('downloading')} fraction={progress} />
    </Inset>
  );
}
