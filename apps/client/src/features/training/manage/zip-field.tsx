import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactNode } from 'react';
import { chooseZip, type PickedZip } from '../../../platform/choose-zip';
import {
  Button,
  Card,
  Column,
  Field,
  formatSize,
  Icon,
  Row,
  Text,
  type InputProps,
} from '../../../ui';
import { useManageStrings } from './strings';

export function ZipField({
  value,
  onChange,
  disabled,
  ...field
}: InputProps<PickedZip | null> & { disabled: boolean }): ReactNode {
  const t = useManageStrings();
  const choose = async (): Promise<void> => onChange((await chooseZip()) ?? value);
  return (
    <Field {...field}>
      {() => (
        <Column gap="sm">
          {value && (
            <Card>
              <Row>
                <Icon glyph={FileArchive} color="primary" size={28} />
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
            label={t(value ? 'chooseAnother' : 'chooseZip')}
            icon={FileArchive}
            disabled={disabled}
            onPress={choose}
          />
        </Column>
      )}
    </Field>
  );
}
