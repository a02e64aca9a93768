import { supervisors } from '@safety/contract';
import { onlyFor } from '../../../../core/only-for';
import { MemberCertificates } from '../../../../features/certificates/certificates-of';
import { MemberScreen } from '../../../../features/people/member-screen';
import { WithStoredReadiness } from '../../../../features/qualifications/required-items';
import { TrainingRecordPdf } from '../../../../features/reports/dossiers/pdf-buttons';
import { MemberTopics } from '../../../../features/training/topics';

export default onlyFor(supervisors, () => (
  <MemberScreen>
    {(member) => (
      <>
        <WithStoredReadiness person={member}>
          {(required) => <MemberTopics userId={member.id} required={required} />}
        </WithStoredReadiness>
        <MemberCertificates userId={member.id} />
        <TrainingRecordPdf person={member} />
      </>
    )}
  </MemberScreen>
));
