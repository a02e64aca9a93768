import { supervisors } from '@safety/contract';
import { onlyFor } from '../../../../core/only-for';
import { MemberCertificates } from '../../../../features/certificates/certificates-of';
import { MemberScreen } from '../../../../features/people/member-screen';
import { MemberTopics } from '../../../../features/training/topics';

export default onlyFor(supervisors, () => (
  <MemberScreen>
    {(member) => (
      <>
        <MemberTopics userId={member.id} />
        <MemberCertificates userId={member.id} />
      </>
    )}
  </MemberScreen>
));
