import { assetContentSchema, supervisors } from '@safety/contract';
import { assetHref, assetTitle, BLANK_ASSET, type AssetContent } from '@safety/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useMe, useSync } from '../../core';
import { FormScreen } from '../../core/form-screen';
import { onlyFor } from '../../core/only-for';
import { TextField, useLeave, useReplace } from '../../ui';
import { fieldRowsSchema, FieldsEditor, type FieldRow } from './fields-editor';
import { useFieldText } from './notices/change-text';
import type { Register, ShownAsset } from './register';
import { SetupFields } from './setup-fields';
import { useStrings } from './strings';
import { AbsentAsset, ASSETS, WithRegister } from './with-register';
import { createAsset, editAsset, placeProblem } from './writes';

const schema = assetContentSchema
  .omit({ assignedUserId: true, retired: true })
  .extend({ fields: fieldRowsSchema });

interface Props {
  register: Register;
  existing?: ShownAsset;
  /** For a new sub-asset. */
  parent?: ShownAsset;
}

function Editor({ register, existing, parent }: Props): ReactNode {
  const t = useStrings();
  const sync = useSync();
  const fieldText = useFieldText();
  const maySetUp = useMe().role !== 'worker';
  const [opened] = useState(existing);
  const start = opened ?? { ...BLANK_ASSET, parentId: parent?.id ?? null };
  const cameFrom = opened ?? parent;
  const back = cameFrom ? assetHref(cameFrom.id) : ASSETS;
  const leave = useLeave(back);
  const replace = useReplace();

  /** A value that was not touched keeps its type. */
  const fieldsOf = (rows: FieldRow[]): AssetContent['fields'] =>
    Object.fromEntries(
      rows.map(({ key, name, value }) => {
        const stored = start.fields[key];
        return [name, stored !== undefined && fieldText(stored) === value ? stored : value.trim()];
      }),
    );

  const form = useForm({
    schema: schema.superRefine(({ parentId }, context) => {
      if (!parentId || parentId === opened?.parentId) return;
      const { message, values: params } = placeProblem(register, opened?.id ?? '', parentId) ?? {};
      // A worker is not shown the parent's field.
      if (message)
        context.addIssue({
          code: 'custom',
          path: [maySetUp ? 'parentId' : 'name'],
          message,
          params,
        });
    }),
    initial: {
      name: start.name,
      tag: start.tag,
      serial: start.serial,
      fields: Object.entries(start.fields).map(([key, value]) => ({
        key,
        name: key,
        value: fieldText(value),
      })),
      formTemplateIds: start.formTemplateIds,
      requiredTypeId: start.requiredTypeId,
      parentId: start.parentId,
    },
    async save({ fields, ...rest }) {
      const values = { ...rest, fields: fieldsOf(fields) };
      if (opened) return editAsset(sync, opened, values, existing).then(leave);
      const id = await createAsset(sync, values);
      return parent ? leave() : replace(assetHref(id));
    },
  });
  const tag = form.values.tag.trim();
  const twin = tag && register.all.find((one) => one.tag === tag && one.id !== opened?.id);
  const newTitle = t(parent ? 'addSubAsset' : 'add');

  return (
    <FormScreen
      title={opened ? t('editTitle') : newTitle}
      subtitle={parent && t('partOfName', { name: assetTitle(parent) })}
      parent={back}
      form={form}
      submitLabel={t('save')}
    >
      <TextField label={t('name')} mark="required" {...form.field('name')} />
      <TextField
        kind="verbatim"
        label={t('tag')}
        hint={twin ? t('tagTaken', { name: twin.name }) : t('tagHint')}
        {...form.field('tag')}
      />
      <TextField kind="verbatim" label={t('serial')} {...form.field('serial')} />
      <FieldsEditor label={t('fields')} {...form.field('fields')} />
      {maySetUp && (
        <SetupFields
          register={register}
          assetId={opened?.id}
          forms={form.field('formTemplateIds')}
          requiredType={form.field('requiredTypeId')}
          parent={form.field('parentId')}
        />
      )}
    </FormScreen>
  );
}

function EditorOf({ id, as }: { id: string; as: 'existing' | 'parent' }): ReactNode {
  return (
    <WithRegister parent={ASSETS}>
      {(register) => {
        const asset = register.get(id);
        return asset ? <Editor register={register} {...{ [as]: asset }} /> : <AbsentAsset />;
      }}
    </WithRegister>
  );
}

const NewTopLevelAsset = onlyFor(supervisors, () => (
  <WithRegister parent={ASSETS}>{(register) => <Editor register={register} />}</WithRegister>
));

export function NewAsset(): ReactNode {
  const { parentId } = useLocalSearchParams<{ parentId?: string }>();
  return parentId ? <EditorOf id={parentId} as="parent" /> : <NewTopLevelAsset />;
}

export function EditAsset(): ReactNode {
  return <EditorOf id={useLocalSearchParams<{ id: string }>().id} as="existing" />;
}
