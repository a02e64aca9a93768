import { admins } from '@safety/contract';
import { onlyFor } from '../../../../core/only-for';
import { AccountAccess } from '../../../../features/auth/account-access';
import { PersonCertificates } from '../../../../features/certificates/certificates-of';
import { PersonScreen } from '../../../../features/people/person-screen';
import { PersonalData } from '../../../../features/privacy/personal-data';
import { WithFetchedReadiness } from '../../../../features/qualifications/required-items';
import { TrainingRecordPdf } from '../../../../features/reports/dossiers/pdf-buttons';
import { PersonHistory } from '../../../../features/reports/history/links';
import { PersonTopics } from '../../../../features/training/topics';

export default onlyFor(admins, () => (
  <PersonScreen
    account={(person) => !person.anonymous && <AccountAccess user={person} />}
    records={(person) => (
      <>
        <WithFetchedReadiness person={person}>
          {(required) => <PersonTopics userId={person.id} required={required} />}
        </WithFetchedReadiness>
        <PersonCertificates userId={person.id} />
        <TrainingRecordPdf person={person} />
        <PersonHistory userId={person.id} />
        <PersonalData person={person} />
      </>
    )}
  />
));
