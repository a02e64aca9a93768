import { IMAGE_TYPES, MAX_ATTACHMENT_BYTES } from '@safety/contract';
import Eraser from 'lucide-react-native/icons/eraser';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { FileCard, FileField, useSync } from '../../../core';
import { useFile } from '../../../core/files/use-file';
import { Button, Field, Row, Text, useConfirm, useOverlays } from '../../../ui';
import { ControlGroup } from '../../../ui/inputs/field';
import { SignatureDialog, SignatureImage } from '../../../ui/inputs/signature';
import { useStrings } from '../strings';
import { textIn, textOf, type FieldInputProps, type FieldView } from './field-view';

export const photo: FieldView = {
  Input: ({ path, cell, files, input }) => (
    <FileField
      {...input}
      value={textIn(cell)}
      types={IMAGE_TYPES}
      hrefOf={files.hrefOf}
      host={files.hostFor?.(path)}
    />
  ),
  Answer: ({ value, files }) => (
    <FileCard fileKey={textOf(value)} href={files.hrefOf?.(textOf(value))} />
  ),
};

export function Signed({
  label,
  fileKey,
  small,
}: {
  label: string;
  fileKey: string;
  small?: boolean;
}): ReactNode {
  const t = useStrings();
  const { data: image, error } = useFile(fileKey);
  if (error) return <Text color="muted">{t('signatureElsewhere')}</Text>;
  return <SignatureImage uri={image?.uri} label={t('signed', { label })} small={small} />;
}

function SignatureInput({
  field,
  cell,
  input: { onChange, ...frame },
}: FieldInputProps): ReactNode {
  const t = useStrings();
  const { files } = useSync();
  const { ask } = useOverlays();
  const confirm = useConfirm();

  // The pad closes only once the image is on the disk, so Submit cannot overtake it.
  function sign(): void {
    void ask((close) => (
      <SignatureDialog
        title={field.label}
        onCancel={close}
        onSigned={async (png) => {
          onChange((await files.add(png, 'image/png', MAX_ATTACHMENT_BYTES)).key);
          close();
        }}
      />
    ));
  }

  async function clear(): Promise<void> {
    const question = { title: t('clearQuestion'), confirmLabel: t('clear'), destructive: true };
    if (await confirm(question)) onChange(null);
  }

  return (
    <Field {...frame}>
      {(control) => (
        <ControlGroup {...control}>
          {cell.answer ? (
            <>
              <Signed label={field.label} fileKey={textOf(cell.answer)} />
              <Row justify="flex-end">
                <Button variant="quiet" label={t('clearSignature')} icon={Eraser} onPress={clear} />
              </Row>
            </>
          ) : (
            <Button label={t('sign')} icon={PenLine} onPress={sign} />
          )}
        </ControlGroup>
      )}
    </Field>
  );
}

export const signature: FieldView = {
  Input: SignatureInput,
  Answer: ({ field, value }) => <Signed label={field.label} fileKey={textOf(value)} />,
};
