import { END_TIME_PASSED, startLoneSession } from '@safety/contract';
import {
  alertTime,
  dueAfter,
  later,
  MAX_INTERVAL_MIN as max,
  MIN_INTERVAL_MIN as min,
  MINUTE,
  type Instant,
} from '@safety/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { z } from 'zod';
import { useForm, useSync } from '../../../core';
import { useNow } from '../../../core/live';
import {
  Button,
  Choice,
  Notice,
  Screen,
  Section,
  Select,
  Text,
  TextField,
  type InputBinding,
} from '../../../ui';
import { formatDayAndTime, formatTime } from '../../../ui/format';
import { useNotifications } from '../../alerts';
import { useStrings } from '../strings';
import { useWatchStrings } from '../watch-strings';
import { useResponders } from './confirmed';
import { useMonitor } from './monitor';
import { useNames } from './standing';
import { HelpButton } from './tap-buttons';

const USUAL_MINUTES = [15, 30, 60, 120, 240];
const END_STEP_MS = 30 * MINUTE;

const { intervalMin, endsAt, note } = startLoneSession.body.shape;
const minutes = z
  .string()
  .transform((typed) => Number(typed) || 0)
  .pipe(intervalMin);
const fields = z.object({ intervalMin: minutes, endsAt, note });
export type StartValues = Required<z.input<typeof fields>>;

function IntervalField(field: InputBinding<string>): ReactNode {
  const t = useStrings();
  const [typing, setTyping] = useState(!USUAL_MINUTES.includes(Number(field.value)));
  const usual = USUAL_MINUTES.map((count) => ({
    value: String(count),
    label: count < 60 ? t('minutes', { count }) : t('hours', { count: count / 60 }),
  }));
  function choose(choice: string): void {
    setTyping(choice === 'other');
    if (choice !== 'other') field.onChange(choice);
  }
  return (
    <>
      <Choice
        even
        label={t('interval')}
        options={[...usual, { value: 'other', label: t('other') }]}
        value={typing ? 'other' : field.value}
        onChange={choose}
      />
      {typing && (
        <TextField
          {...field}
          kind="number"
          label={t('intervalMinutes')}
          hint={t('intervalHint', { min, max })}
        />
      )}
    </>
  );
}

/** Each half hour of the next 24, named with its day, so that a night shift cannot pick the wrong one. */
function EndTimeField(field: InputBinding<Instant | null>): ReactNode {
  const t = useStrings();
  const from = useNow(END_STEP_MS);
  const ahead = Array.from({ length: 48 }, (_, step) => later(from, (step + 1) * END_STEP_MS));
  const times = field.value && field.value <= from ? [field.value, ...ahead] : ahead;
  const options = times.map((value) => ({ value, label: formatDayAndTime(value) }));
  return (
    <Select
      {...field}
      label={t('endsAt')}
      mark="optional"
      hint={t('endsAtHint')}
      options={options}
    />
  );
}

/** Who will be alerted and when, if the session were started now. */
function Outlook({ values }: { values: StartValues }): ReactNode {
  const t = useStrings();
  const words = useWatchStrings();
  const namesOf = useNames();
  const now = useNow(MINUTE);
  const responders = useResponders(true);
  if (responders?.length === 0) {
    return <Notice tone="danger" title={words('nobody')} message={words('nobodyMessage')} />;
  }
  const { data: intervalMin } = minutes.safeParse(values.intervalMin);
  if (!intervalMin) return null;
  const due = dueAfter(now, { intervalMin, endsAt: values.endsAt });
  return (
    <Text variant="small">
      {t('plan', {
        due: formatTime(due),
        alert: formatTime(alertTime(due)),
        names: namesOf(responders),
      })}
    </Text>
  );
}

interface Props {
  initial: StartValues;
  /** Gets what was typed, so that it can be offered again if the server refuses. */
  onStart: (values: StartValues) => void;
  footer: ReactNode;
}

export function StartForm({
  initial,
  onStart,
  footer,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const t = useStrings();
  const sync = useSync();
  const { start } = useMonitor();
  const notifications = useNotifications();
  const form = useForm({
    schema: fields.refine(({ endsAt }) => endsAt === null || endsAt > sync.now(), {
      path: ['endsAt'],
      error: END_TIME_PASSED,
    }),
    initial,
    save(details) {
      void notifications.ask();
      onStart({ ...details, intervalMin: String(details.intervalMin) });
      return start(details);
    },
  });

  return (
    <Screen
      kind="form"
      title={t('title')}
      subtitle={t('notMonitored')}
      notice={form.notice ?? <Outlook values={form.values} />}
      actions={
        <Button
          grow
          variant="primary"
          icon={ShieldCheck}
          label={t('start')}
          onPress={form.submit}
        />
      }
    >
      {children}
      <IntervalField {...form.field('intervalMin')} />
      <TextField
        label={t('note')}
        mark="optional"
        hint={t('noteHint')}
        kind="paragraph"
        {...form.field('note')}
      />
      <EndTimeField {...form.field('endsAt')} />
      <Section title={t('emergency')}>
        <HelpButton />
      </Section>
      {footer}
    </Screen>
  );
}
