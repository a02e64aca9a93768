import type { Contact } from '@safety/contract';
import { callHref, takesTexts, textHref } from '@safety/domain';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { OutsideLink } from '../../ui';
import { useWatchStrings } from './watch-strings';

interface Props {
  contact: Omit<Contact, 'id'>;
  /** With it there is also a button that opens a text message with these words. */
  text?: string;
}

export function ContactButtons({ contact: { name, phone }, text }: Props): ReactNode {
  const t = useWatchStrings();
  if (!phone) return null;
  // Beside Text, a long name would wrap until the bar covered the screen.
  const [short = name] = text !== undefined && name.length > 12 ? name.split(' ') : [];
  return (
    <>
      <OutsideLink
        grow
        paired
        icon={Phone}
        label={t('call', { name: short })}
        href={callHref(phone)}
        fallback={phone}
      />
      {text !== undefined && takesTexts(phone) && (
        <OutsideLink
          grow
          paired
          icon={MessageSquare}
          label={t('text')}
          href={`${textHref(phone)}?body=${encodeURIComponent(text)}`}
          fallback={phone}
        />
      )}
    </>
  );
}
