import { accountFeed, organizationFeed, type Organization, type User } from '@safety/contract';
import { dateIn, MINUTE, type CalendarDate, type Instant } from '@safety/domain';
import { feedCollection, outbox, pullState } from '@safety/sync';
import {
  createContext,
  use,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { every } from '../platform/wake';
import { Button, EntryScreen, formatDate, Loading, Notice } from '../ui';
import { deviceLanguage } from '../ui/language/current';
import { useAppLanguage } from '../ui/language/provider';
import { useKeptPlan } from './known-plan';
import { useLanguageChoice } from './language-choice';
import { useRow, useRows } from './rows';
import { useStrings } from './strings';
import { useSync, useSyncStatus } from './sync-context';

const accounts = feedCollection(accountFeed);
export const organizations = feedCollection(organizationFeed);

interface Account {
  me: User;
  organization: Organization;
  today: CalendarDate;
}

const AccountContext = createContext<Account | null>(null);

/** For what is also drawn before the first pull. Elsewhere there is `useMe`. */
export const useStoredMe = (): User | undefined => useRows(accounts)?.[0];

const everyMinute = (onTick: () => void): (() => void) => every(MINUTE, onTick);

function FirstPull({
  meanwhile,
  children,
}: PropsWithChildren<{ meanwhile: ReactNode }>): ReactNode {
  const t = useStrings();
  const sync = useSync();
  const failed = useSyncStatus(({ pullFailed }) => pullFailed);
  return (
    <EntryScreen title={t('firstPull')}>
      {meanwhile}
      {failed ? (
        <Notice tone="warning" message={t('firstPullFailed')}>
          <Button label={t('tryAgain')} onPress={() => sync.syncNow()} />
          {children}
        </Notice>
      ) : (
        <Loading />
      )}
    </EntryScreen>
  );
}

/**
 * Holds the app back until the device has had one whole pull, so that no list is wrongly empty.
 * `signOutButton` is offered if that pull fails.
 */
export function AccountGate({
  meanwhile,
  signOutButton,
  children,
}: PropsWithChildren<{ meanwhile: ReactNode; signOutButton: ReactNode }>): ReactNode {
  const sync = useSync();
  const pulled = useRow(pullState, 'pull');
  const me = useStoredMe();
  const organization = useRows(organizations)?.[0];
  useKeptPlan(organization?.rowVersion);
  const language = useLanguageChoice(me) ?? deviceLanguage;
  const isRead = [accounts, organizations, outbox].every((table) => sync.store.isLoaded(table));
  const hasWords = useAppLanguage(isRead ? language : undefined);
  const today = useSyncExternalStore(
    everyMinute,
    () => organization && dateIn(organization.timeZone, sync.now()),
  );
  const account = useMemo(
    () => (me && organization && today ? { me, organization, today } : null),
    [me, organization, today],
  );

  if (!hasWords) return null;
  if (pulled && account) return <AccountContext value={account}>{children}</AccountContext>;
  return <FirstPull meanwhile={meanwhile}>{signOutButton}</FirstPull>;
}

function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('This screen belongs inside AccountGate.');
  return account;
}

export const useMe = (): User => useAccount().me;
export const useOrganization = (): Organization => useAccount().organization;
/** The date in the organization's time zone. */
export const useToday = (): CalendarDate => useAccount().today;

/** Returns a function that gives the day of an instant, in the organization's time zone. */
export function useDayText(): (instant: Instant) => string {
  const { timeZone } = useOrganization();
  return (instant) => formatDate(dateIn(timeZone, instant));
}
