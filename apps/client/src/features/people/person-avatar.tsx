import type { DirectoryEntry } from '@safety/contract';
import type { ReactNode } from 'react';
import { useFile } from '../../core/files/use-file';
import { Avatar, type AvatarProps } from '../../ui/avatar';

function Photo({ fileKey, ...avatar }: AvatarProps & { fileKey: string }): ReactNode {
  return <Avatar {...avatar} uri={useFile(fileKey).data?.uri} />;
}

/** A person's photo, or their initials while the device has none. */
export function PersonAvatar({
  person: { name, photoKey },
  size,
}: { person: DirectoryEntry } & Pick<AvatarProps, 'size'>): ReactNode {
  return photoKey ? (
    <Photo fileKey={photoKey} name={name} size={size} />
  ) : (
    <Avatar name={name} size={size} />
  );
}
