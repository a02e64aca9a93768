import {
  calendarDate,
  certificateDetailsSchema,
  VIEWABLE_TYPES,
  type CertificateDetails,
} from '@safety/contract';
import { addMonths, typeFinder, type CalendarDate } from '@safety/domain';
import { useState, type ReactNode } from 'react';
import { FileField, FileViewer, useForm, useMe } from '../../../core';
import { editedFields } from '../../../core/edits';
import { FormScreen } from '../../../core/form-screen';
import { Column, DateField, Notice, TextField, useLeave } from '../../../ui';
import { BesideFile } from '../../../ui/viewers/beside-file';
import { useDirectory } from '../../people';
import { useCertificateTypes, type ShownCertificate } from '../data';
import { useStrings as useSharedStrings } from '../strings';
import { useCertificateWrite } from '../writes';
import { useStrings } from './strings';
import { TypeSuggestions } from './type-suggestions';

interface Props {
  title: string;
  userId: string;
  existing?: ShownCertificate;
  /** What a new one starts with. */
  start?: { name?: string; issuer?: string };
  onSaved?: () => void;
}

export function CertificateForm({ title, userId, existing, start, onSaved }: Props): ReactNode {
  const t = useStrings();
  const shared = useSharedStrings();
  const isMine = useMe().id === userId;
  const holder = useDirectory()?.get(userId);
  const typeOf = typeFinder(useCertificateTypes()?.all ?? []);
  const parent = isMine ? '/certificates' : '/';
  const leave = useLeave(parent);
  const write = useCertificateWrite(userId, existing);
  const [opened] = useState(existing);
  // What was not touched here must not undo a correction that has arrived since.
  const withLatest = (details: CertificateDetails): CertificateDetails =>
    opened && existing ? { ...existing, ...editedFields(opened, details) } : details;
  const form = useForm({
    schema: certificateDetailsSchema(existing),
    initial: {
      name: (existing ?? start)?.name ?? '',
      issuer: (existing ?? start)?.issuer ?? '',
      issuedOn: existing?.issuedOn ?? null,
      expiresOn: existing?.expiresOn ?? null,
      fileKey: existing?.fileKey ?? null,
    },
    save: (details) => write(withLatest(details)).then(onSaved).then(leave),
  });
  const { name, issuedOn, expiresOn, fileKey } = form.values;

  const [checksFile] = useState(!isMine && fileKey !== null);
  const [shown, setShown] = useState(false);
  const fileUnseen = checksFile && fileKey !== null && !shown;

  // An expiry that someone has typed, cleared or saved is never replaced by a suggestion.
  const [expiryIsTheirs, setExpiryIsTheirs] = useState(existing !== undefined);
  const type = typeOf(name);

  function suggestExpiry(forName: string, from: CalendarDate | null): void {
    if (expiryIsTheirs) return;
    const months = typeOf(forName)?.validMonths;
    const issued = calendarDate.safeParse(from).data;
    form.field('expiresOn').onChange(months && issued ? addMonths(issued, months) : null);
  }

  function setName(value: string): void {
    form.field('name').onChange(value);
    suggestExpiry(value, issuedOn);
  }

  const fields = (
    <>
      {existing?.rejectionReason ? (
        <Notice tone="danger" title={shared('rejectedTitle')} message={existing.rejectionReason} />
      ) : null}
      {!isMine && <Notice tone="primary" message={t('vouching')} />}
      {isMine && existing?.verifiedAt ? (
        <Notice tone="warning" message={t('losesVerification')} />
      ) : null}
      <Column gap="sm">
        <TextField
          label={shared('name')}
          hint={type && t('countsAs', { name: type.name })}
          {...form.field('name')}
          onChange={setName}
        />
        {!type && <TypeSuggestions typed={name} onChoose={setName} />}
      </Column>
      <TextField label={shared('issuer')} {...form.field('issuer')} />
      <DateField
        label={shared('issuedOn')}
        {...form.field('issuedOn')}
        onChange={(value) => {
          form.field('issuedOn').onChange(value);
          suggestExpiry(name, value);
        }}
      />
      <DateField
        label={shared('expiresOn')}
        mark="optional"
        hint={
          !expiryIsTheirs && expiresOn && type?.validMonths
            ? t('suggestedExpiry', { count: type.validMonths })
            : t('expiresOnHint')
        }
        {...form.field('expiresOn')}
        onChange={(value) => {
          form.field('expiresOn').onChange(value);
          setExpiryIsTheirs(true);
        }}
      />
      <FileField
        label={shared('fileKey')}
        mark="optional"
        types={VIEWABLE_TYPES}
        {...form.field('fileKey')}
      />
    </>
  );
  return (
    <FormScreen
      kind={checksFile ? 'wide' : 'form'}
      title={title}
      subtitle={isMine ? undefined : holder?.name}
      parent={parent}
      form={form}
      submitLabel={t(isMine ? 'save' : 'saveAndVerify')}
      obstacle={fileUnseen ? t('fileUnseen') : undefined}
    >
      {checksFile ? (
        <BesideFile
          details={fields}
          file={
            fileKey && <FileViewer fileKey={fileKey} label={shared('fileKey')} onShown={setShown} />
          }
        />
      ) : (
        fields
      )}
    </FormScreen>
  );
}
