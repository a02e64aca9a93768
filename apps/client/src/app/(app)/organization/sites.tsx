import { admins } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { SiteList } from '../../../features/organization/site-list';

export default onlyFor(admins, SiteList);
