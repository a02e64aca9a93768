import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileX from 'lucide-react-native/icons/file-x';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { FileViewer } from '../../../core';
import { Button, Column, Empty, formatMoment, List, Screen, Section, Text } from '../../../ui';
import { Revealed } from '../../../ui/inputs/field';
import { BesideFile } from '../../../ui/viewers/beside-file';
import { useDirectory } from '../../people';
import { CertificateCard } from '../certificate-card';
import { useSecondLook } from './second-look';
import { useStrings } from './strings';
import { useQueue } from './use-queue';
import { VerdictButtons } from './verdict-buttons';

export function VerifyScreen(): ReactNode {
  const t = useStrings();
  const directory = useDirectory();
  const { source, open, choose } = useQueue();
  const secondLook = useSecondLook(open);

  const queue = (
    <List
      label={t('title')}
      source={source}
      row={({ id, name, userId, updatedAt }) => ({
        title: name,
        subtitle: directory?.get(userId)?.name,
        stamp: t('entered', { time: formatMoment(updatedAt) }),
        selected: id === open?.id,
        onPress: () => choose(id),
      })}
      empty={<Empty icon={BadgeCheck} title={t('emptyTitle')} message={t('emptyMessage')} />}
    />
  );
  if (!open) return <Screen title={t('title')}>{queue}</Screen>;

  const { id, revision, name, userId, fileKey } = open;
  const holder = directory?.get(userId)?.name ?? '';
  const count = source.data?.length ?? 0;
  const waiting = t(source.fetchMore ? 'moreWaiting' : 'waiting', { count });
  return (
    <Screen
      title={t('title')}
      // The header never scrolls away, so the buttons always have their subject in view.
      subtitle={`${holder} · ${name}`}
      accessory={
        <Text variant="label" color="muted">
          {waiting}
        </Text>
      }
      // New buttons for each, so that a double tap cannot verify the next one unseen.
      actions={<VerdictButtons key={id} certificate={open} secondLook={secondLook} />}
    >
      <BesideFile
        details={
          <Revealed on={`${id} ${revision}`}>
            <Column>
              <Column gap="none">
                <Text variant="heading" level={2}>
                  {name}
                </Text>
                <Text color="muted">{holder}</Text>
              </Column>
              <CertificateCard certificate={open} />
            </Column>
          </Revealed>
        }
        file={fileKey !== null && <FileViewer fileKey={fileKey} label={name} />}
        noFile={<Empty icon={FileX} title={t('noFileTitle')} message={t('noFileMessage')} />}
      >
        <Button label={t('correct')} icon={Pencil} href={`/certificates/${id}/edit`} />
        <Section title={t('queue')}>{queue}</Section>
      </BesideFile>
    </Screen>
  );
}
