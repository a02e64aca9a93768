import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { openAuthenticator } from '../../../platform/authenticator';
import { Button, Card, Column, Text, useOverlays } from '../../../ui';
import { QrCode } from '../../../ui/qr-code';
import { useStrings } from './strings';

/** The three ways to get a secret into an authenticator app: a tap, a scan, or typing. */
export function AuthenticatorKey({ secret, uri }: { secret: string; uri: string }): ReactNode {
  const t = useStrings();
  const { toast } = useOverlays();
  return (
    <Card>
      <Text>{t(openAuthenticator ? 'openOrScan' : 'scan')}</Text>
      {openAuthenticator && (
        <Button
          label={t('openApp')}
          icon={ExternalLink}
          onPress={() => openAuthenticator?.(uri).catch(() => toast(t('noApp'), 'warning'))}
        />
      )}
      <QrCode label={t('qrCode')} value={uri} />
      <Column gap="xs" align="center">
        <Text variant="small" color="muted">
          {t('typeKey')}
        </Text>
        <Text variant="stamp" selectable centered>
          {secret.replace(/.{4}(?=.)/g, '$& ')}
        </Text>
      </Column>
    </Card>
  );
}
