import {
  createUser,
  getUser,
  IMAGE_TYPES,
  ROLES,
  updateUser,
  type NewUser,
  type User,
} from '@safety/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FileField, useApiQuery, useApiWrite, useForm, useMe, useSync } from '../../core';
import { editedFields } from '../../core/edits';
import { FormScreen } from '../../core/form-screen';
import {
  Choice,
  Loaded,
  Notice,
  Screen,
  Select,
  SideBySide,
  TextField,
  useLeave,
  useReplace,
} from '../../ui';
import { MultiSelect } from '../../ui/inputs/multi-select';
import { currentLanguage } from '../../ui/language/current';
import { useAddSite, useSiteOptions } from '../organization';
import { namesOf, useTeamOptions, useTeamsLedBy, useTeamsOf } from './data';
import { JobTitleField } from './job-title-field';
import { LANGUAGE_OPTIONS } from './language-choice';
import { useStrings } from './strings';

type Person = User & { teamIds: string[] };
type Details = NewUser & { teamIds?: string[] };

function useSave(
  existing: Person | undefined,
  parent: string,
): (details: Details) => Promise<void> {
  const { files } = useSync();
  const write = useApiWrite();
  const leave = useLeave(parent);
  const replace = useReplace();
  const [opened] = useState(existing);
  return async (details) => {
    if (details.photoKey) await files.send(details.photoKey);
    if (opened) {
      await write(updateUser, { params: { id: opened.id }, body: editedFields(opened, details) });
      return leave();
    }
    const { id } = await write(createUser, { body: details });
    replace(`/people/${id}`);
  };
}

function Editor({ existing }: { existing?: Person }): ReactNode {
  const t = useStrings();
  const parent = existing ? `/people/${existing.id}` : '/people';
  const teams = namesOf(useTeamsLedBy(existing?.id));
  const sites = useSiteOptions([existing?.siteId]);
  const addSite = useAddSite();
  const allTeams = useTeamOptions();
  const form = useForm({
    schema: createUser.body,
    initial: {
      name: existing?.name ?? '',
      email: existing?.email ?? '',
      role: existing?.role ?? 'worker',
      jobTitle: existing?.jobTitle ?? '',
      employeeNumber: existing?.employeeNumber ?? '',
      siteId: existing?.siteId ?? null,
      teamIds: existing?.teamIds ?? [],
      phone: existing?.phone ?? '',
      language: existing?.language ?? currentLanguage(),
      photoKey: existing?.photoKey ?? null,
    },
    save: useSave(existing, parent),
  });
  const { role } = form.values;
  const address = form.values.email.trim().toLowerCase();
  const isMe = useMe().id === existing?.id;

  return (
    <FormScreen
      title={t(existing ? 'editPerson' : 'addPerson')}
      parent={parent}
      form={form}
      submitLabel={t(!existing && address ? 'addAndInvite' : 'save')}
    >
      <TextField label={t('name')} {...form.field('name')} />
      <TextField
        kind="email"
        label={t('email')}
        mark="optional"
        hint={existing?.email ? undefined : t('emailHint')}
        {...form.field('email')}
      />
      {existing?.email && address !== existing.email ? (
        <Notice tone="warning" message={t(address ? 'emailChanged' : 'emailRemoved')} />
      ) : null}
      <Choice
        label={t('role')}
        hint={t(`${role}Hint`)}
        options={ROLES.map((value) => ({ value, label: t(value) }))}
        {...form.field('role')}
      />
      {isMe && role !== 'admin' && <Notice tone="warning" message={t('demotesSelf')} />}
      {role === 'worker' && teams !== '' && (
        <Notice tone="warning" message={t('leavesTeams', { teams })} />
      )}
      <SideBySide
        first={<JobTitleField {...form.field('jobTitle')} />}
        second={
          <Select
            label={t('site')}
            mark="optional"
            options={sites}
            add={addSite}
            {...form.field('siteId')}
          />
        }
      />
      {allTeams.length > 0 && (
        <MultiSelect
          label={t('teams')}
          mark="optional"
          chooseLabel={t('chooseTeams')}
          options={allTeams}
          {...form.field('teamIds')}
        />
      )}
      <SideBySide
        first={
          <TextField
            kind="verbatim"
            label={t('employeeNumber')}
            mark="optional"
            {...form.field('employeeNumber')}
          />
        }
        second={
          <TextField kind="phone" label={t('phone')} mark="optional" {...form.field('phone')} />
        }
      />
      <Choice
        label={t('language')}
        hint={t(existing?.languageChosen ? 'languageChosenHint' : 'languageForMails')}
        options={LANGUAGE_OPTIONS}
        {...form.field('language')}
      />
      <FileField
        label={t('photo')}
        mark="optional"
        types={IMAGE_TYPES}
        {...form.field('photoKey')}
      />
    </FormScreen>
  );
}

export function NewPerson(): ReactNode {
  return <Editor />;
}

export function EditPerson(): ReactNode {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const source = useApiQuery(getUser, { params: { id } });
  const teamIds = useTeamsOf(id)?.map((team) => team.id);
  if (source.data?.anonymous) return <Redirect href={`/people/${id}`} />;
  if (source.data && teamIds) return <Editor existing={{ ...source.data, teamIds }} />;
  return (
    <Screen kind="form" title={t('editPerson')} parent="/people">
      <Loaded source={source}>{() => null}</Loaded>
    </Screen>
  );
}
