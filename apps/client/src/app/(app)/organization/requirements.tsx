import { admins } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { RequirementList } from '../../../features/qualifications/requirements/requirement-list';

export default onlyFor(admins, RequirementList);
