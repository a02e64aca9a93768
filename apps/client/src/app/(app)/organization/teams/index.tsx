import { admins } from '@safety/contract';
import { onlyFor } from '../../../../core/only-for';
import { TeamList } from '../../../../features/people/team-list';

export default onlyFor(admins, TeamList);
