import { admins } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { CertificateTypeList } from '../../../features/certificates/types/type-list';

export default onlyFor(admins, CertificateTypeList);
