import type { PropsWithChildren, ReactNode } from 'react';
import { Card, Column, Icon, Row, Text } from '../../../ui';
import { REASON_LOOKS } from './looks';
import { useStrings } from './strings';

type Props = PropsWithChildren<{ reason: keyof typeof REASON_LOOKS; message: string }>;

export function NotVerified({ reason, message, children }: Props): ReactNode {
  const t = useStrings();
  const { icon, tone } = REASON_LOOKS[reason];
  return (
    <Card tone={tone}>
      <Row>
        <Icon glyph={icon} color={tone} size={40} />
        <Column grow>
          <Text variant="title" color={tone} level={2} aria-live="assertive">
            {t(reason)}
          </Text>
        </Column>
      </Row>
      <Text>{message}</Text>
      {children ? <Row>{children}</Row> : null}
    </Card>
  );
}
