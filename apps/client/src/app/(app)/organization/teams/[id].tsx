import { admins } from '@safety/contract';
import { onlyFor } from '../../../../core/only-for';
import { EditTeam } from '../../../../features/people/team-editor';

export default onlyFor(admins, EditTeam);
