import { admins } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { RequestList } from '../../../features/privacy/request-list';

export default onlyFor(admins, RequestList);
