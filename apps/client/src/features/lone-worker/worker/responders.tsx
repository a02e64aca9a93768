import type { Contact } from '@safety/contract';
import type { ReactNode } from 'react';
import { Card, Row, Section } from '../../../ui';
import { ContactButtons } from '../contact-buttons';
import { NameAndPhone } from '../name-and-phone';
import { useStrings } from '../strings';
import { useMonitor } from './monitor';
import { useHelpText } from './tap-buttons';

/** Calls or texts the first responder who has a number. */
export function CallButtons(): ReactNode {
  const contact = useMonitor().contacts?.find(({ phone }) => phone);
  const helpText = useHelpText();
  return contact && <ContactButtons contact={contact} text={helpText} />;
}

export function Responders({ contacts = [] }: { contacts?: readonly Contact[] }): ReactNode {
  const t = useStrings();
  const helpText = useHelpText();
  if (contacts.length === 0) return null;
  return (
    <Section title={t('responders')}>
      {contacts.map((contact) => (
        <Card key={contact.id}>
          <NameAndPhone {...contact} />
          {contact.phone !== null && (
            <Row gap="sm" wrap>
              <ContactButtons contact={contact} text={helpText} />
            </Row>
          )}
        </Card>
      ))}
    </Section>
  );
}
