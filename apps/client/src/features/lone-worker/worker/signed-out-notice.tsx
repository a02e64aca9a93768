import { alertTime, SECOND } from '@safety/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { every } from '../../../platform/wake';
import { Button, formatMoment, Notice } from '../../../ui';
import { formatTime } from '../../../ui/format';
import { useAppLanguage } from '../../../ui/language/provider';
import { ContactButtons } from '../contact-buttons';
import { useWatchStrings } from '../watch-strings';
import { keepSignInNote, readSignInNotes, type KeptNote } from './sign-in-note';

const WORDS = {
  helpUnsent: ['helpUnsent', 'signedOutHelp'],
  starting: ['starting', 'signedOutStarting'],
  alert: ['signedOutRunning', 'signedOutAlert'],
  running: ['signedOutRunning', 'signedOutDue'],
  late: ['signedOutRunning', 'tooLate'],
} as const;

/** For Sign in: each deadline that is still running, and someone to call. */
export function SignedOutNotice(): ReactNode {
  const t = useWatchStrings();
  const [notes, setNotes] = useState<KeptNote[]>([]);
  useEffect(() => void readSignInNotes().then(setNotes, () => undefined), []);
  const [now, setNow] = useState(Date.now);
  useEffect(() => every(10 * SECOND, () => setNow(Date.now())), []);
  // The whole screen follows, since signing in is what the notice asks of the worker.
  useAppLanguage(notes[0]?.language);

  return notes.map(({ userId, name, state, dueAt, contact }) => {
    const isLate = state === 'running' && dueAt && Date.parse(alertTime(dueAt)) <= now;
    const [title, message] = WORDS[isLate ? 'late' : state];
    const times = dueAt
      ? { due: formatMoment(dueAt), alert: formatTime(alertTime(dueAt)) }
      : undefined;
    return (
      <Notice
        key={userId}
        tone="danger"
        title={t('whose', { name, title: t(title) })}
        message={t(message, times)}
      >
        {contact && (
          <ContactButtons contact={contact} text={state === 'helpUnsent' ? t('helpText') : ''} />
        )}
        <Button
          variant="quiet"
          label={t('dismiss')}
          onPress={() => keepSignInNote(userId, null).then(setNotes)}
        />
      </Notice>
    );
  });
}
