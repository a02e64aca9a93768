import { supervisors } from '@safety/contract';
import { onlyFor } from '../../../../core/only-for';
import { MemberCertificates } from '../../../../features/certificates/certificates-of';
import { MemberScreen } from '../../../../features/people/member-screen';

export default onlyFor(supervisors, () => (
  <MemberScreen>{(member) => <MemberCertificates userId={member.id} />}</MemberScreen>
));
