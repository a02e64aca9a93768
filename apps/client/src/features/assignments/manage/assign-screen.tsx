import { putAssignment, type AssignmentWrite } from '@safety/contract';
import { REPEATS, WEEKDAYS, type Repeat } from '@safety/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { useApiWrite, useForm } from '../../../core';
import { FormScreen } from '../../../core/form-screen';
import {
  Choice,
  DateField,
  Notice,
  Select,
  useLeave,
  useOverlays,
  type InputProps,
} from '../../../ui';
import { Checkboxes } from '../../../ui/inputs/choices';
import { PeopleAndTeams } from '../../people';
import { useTemplateOptions } from '../../templates';
import { ASSIGNMENTS } from '../addresses';
import { useStrings } from '../strings';
import { useManageStrings } from './strings';
import { weekdayName } from './wording';

const BLANK: Required<Omit<AssignmentWrite, 'templateId'>> = {
  teamIds: [],
  userIds: [],
  repeat: 'daily',
  weekdays: [...WEEKDAYS],
  startsOn: null,
  dueOn: null,
};

function Weekdays({ value, onChange, ...field }: InputProps<number[]>): ReactNode {
  return (
    <Checkboxes
      {...field}
      options={WEEKDAYS.map((day) => ({ value: String(day), label: weekdayName(day) }))}
      value={value.map(String)}
      onToggle={(turned) =>
        onChange(WEEKDAYS.filter((day) => value.includes(day) !== (String(day) === turned)))
      }
    />
  );
}

/** `?templateId=` chooses the form. */
export function AssignScreen(): ReactNode {
  const t = useManageStrings();
  const words = useStrings();
  const write = useApiWrite();
  const leave = useLeave(ASSIGNMENTS);
  const { toast } = useOverlays();
  const { templateId = null } = useLocalSearchParams<{ templateId?: string }>();
  const forms = useTemplateOptions();
  const [id] = useState(() => uuid());
  const form = useForm({
    schema: putAssignment.body,
    initial: { templateId, ...BLANK },
    async save(body) {
      await write(putAssignment, { params: { id }, body });
      toast(t('assigned'));
      leave();
    },
  });
  const { repeat } = form.values;

  function chooseRepeat(chosen: Repeat): void {
    // A half-typed date must not be refused from a field that is no longer on screen.
    form.field(chosen === 'once' ? 'startsOn' : 'dueOn').onChange(null);
    form.field('repeat').onChange(chosen);
  }

  return (
    <FormScreen title={t('assignForm')} parent={ASSIGNMENTS} form={form} submitLabel={t('assign')}>
      {forms?.length === 0 && <Notice tone="primary" message={t('noForms')} />}
      <Select
        label={t('form')}
        clearable={false}
        options={forms ?? []}
        {...form.field('templateId')}
      />
      <PeopleAndTeams
        people={form.field('userIds')}
        teams={form.field('teamIds')}
        teamsHint={t('teamsHint')}
      />
      <Choice
        label={t('howOften')}
        hint={t(`${repeat}Hint`)}
        options={REPEATS.map((value) => ({ value, label: words(value) }))}
        value={repeat}
        onChange={chooseRepeat}
      />
      {repeat === 'daily' && <Weekdays label={t('weekdays')} {...form.field('weekdays')} />}
      {repeat === 'once' ? (
        <DateField key="due" label={t('dueOn')} {...form.field('dueOn')} />
      ) : (
        <DateField
          label={t('startsOn')}
          mark="optional"
          hint={t('startsOnHint')}
          {...form.field('startsOn')}
        />
      )}
    </FormScreen>
  );
}
