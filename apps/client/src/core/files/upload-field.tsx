import type { ReactNode } from 'react';
import { z } from 'zod';
import { chooseUpload, type PickedUpload } from '../../platform/choose-upload';
import {
  Button,
  Card,
  Column,
  defineStrings,
  Field,
  formatSize,
  Icon,
  Row,
  Text,
  type InputProps,
} from '../../ui';
import type { Glyph } from '../../ui/icon';

const useStrings = defineStrings('upload-field', { chooseAnother: 'Choose another' });

/** The field's value, in a form's schema. A file over the limit is refused before any of it is sent. */
export function uploadSchema(maxBytes: number, tooLarge: string): z.ZodType<PickedUpload> {
  return z
    .object({ uri: z.string(), name: z.string(), size: z.number() })
    .refine(({ size }) => size <= maxBytes, tooLarge);
}

interface Props extends InputProps<PickedUpload | null> {
  types: readonly string[];
  icon: Glyph;
  chooseLabel: string;
  disabled: boolean;
}

/** Chooses a file for `useUpload`. */
export function UploadField(props: Props): ReactNode {
  const { value, onChange, types, icon, chooseLabel, disabled, ...field } = props;
  const t = useStrings();
  const choose = async (): Promise<void> => onChange((await chooseUpload(types)) ?? value);
  return (
    <Field {...field}>
      {() => (
        <Column gap="sm">
          {value && (
            <Card>
              <Row>
                <Icon glyph={icon} color="primary" size={28} />
                <Column gap="none" grow>
                  <Text variant="strong">{value.name}</Text>
                  <Text variant="stamp" color="muted">
                    {formatSize(value.size)}
                  </Text>
                </Column>
              </Row>
            </Card>
          )}
          <Button
            label={value ? t('chooseAnother') : chooseLabel}
            icon={icon}
            disabled={disabled}
            onPress={choose}
          />
        </Column>
      )}
    </Field>
  );
}
