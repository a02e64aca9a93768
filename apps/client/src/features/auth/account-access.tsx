import {
  getAccountAccess,
  resendInvitation,
  resetMfa,
  type Answer,
  type User,
} from '@safety/contract';
import { SECOND } from '@safety/domain';
import { useQuery } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useApiWrite, useMe, useSync } from '../../core';
import {
  Badge,
  Button,
  Card,
  formatMoment,
  Loaded,
  Row,
  Section,
  Text,
  useConfirm,
  useOverlays,
} from '../../ui';
import { useStrings } from './admin-strings';
import { MfaBadge } from './mfa-badge';

const STATES = {
  joined: { tone: 'valid', icon: CircleCheck, invitable: false },
  invited: { tone: 'primary', icon: Mail, invitable: true },
  expired: { tone: 'warning', icon: TriangleAlert, invitable: true },
  unsent: { tone: 'warning', icon: Clock, invitable: true },
  noAddress: { tone: 'muted', icon: Ban, invitable: false },
  deactivated: { tone: 'muted', icon: Ban, invitable: false },
} as const;

function AccessCard({
  user: { id, name },
  access: { state, invitationExpiresAt, mfaMethod },
}: {
  user: User;
  access: Answer<typeof getAccountAccess>;
}): ReactNode {
  const t = useStrings();
  const me = useMe();
  const write = useApiWrite();
  const confirm = useConfirm();
  const { toast } = useOverlays();
  const { tone, icon, invitable } = STATES[state];
  const time = invitationExpiresAt ? formatMoment(invitationExpiresAt) : '';

  async function resend(): Promise<void> {
    await write(resendInvitation, { params: { id } });
    toast(t('resent', { name }));
  }

  async function reset(): Promise<void> {
    const agreed = await confirm({
      title: t('resetQuestion', { name }),
      message: t('resetMessage'),
      confirmLabel: t('reset'),
      destructive: true,
    });
    if (!agreed) return;
    await write(resetMfa, { params: { id } });
    toast(t('wasReset', { name }));
  }

  return (
    <Card tone={tone}>
      <Row gap="sm" wrap>
        <Badge label={t(state)} icon={icon} tone={tone} />
        {state === 'joined' && <MfaBadge on={mfaMethod !== null} label={t(mfaMethod ?? 'noMfa')} />}
      </Row>
      <Text>{t(`${state}Message`, { time })}</Text>
      {invitable && <Button label={t('resend')} icon={Mail} onPress={resend} />}
      {mfaMethod && id !== me.id && <Button variant="caution" label={t('reset')} onPress={reset} />}
    </Card>
  );
}

/** For an admin, on a person's page: whether they can sign in, and what can be done about it. */
export function AccountAccess({ user }: { user: User }): ReactNode {
  const t = useStrings();
  const { call } = useSync();
  const source = useQuery({
    queryKey: [getAccountAccess.path, user.id],
    queryFn: () => call(getAccountAccess, { params: { id: user.id } }),
    // A new person's page opens a moment before their invitation leaves.
    refetchInterval: ({ state }) => state.data?.state === 'unsent' && 2 * SECOND,
  });
  return (
    <Section title={t('access')}>
      <Loaded source={source}>{(access) => <AccessCard user={user} access={access} />}</Loaded>
    </Section>
  );
}
