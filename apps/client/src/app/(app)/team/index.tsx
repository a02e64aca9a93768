import { supervisors } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { CertificateCounts } from '../../../features/certificates/certificates-of';
import { TeamScreen } from '../../../features/people/team-screen';
import { MemberReadinessBadge } from '../../../features/qualifications/person-readiness';
import { MemberPassCount } from '../../../features/training/topics';

export default onlyFor(supervisors, () => (
  <TeamScreen
    badges={(member) => (
      <>
        <MemberReadinessBadge userId={member.id} />
        <CertificateCounts userId={member.id} />
        <MemberPassCount userId={member.id} />
      </>
    )}
  />
));
