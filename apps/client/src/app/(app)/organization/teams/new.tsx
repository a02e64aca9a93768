import { admins } from '@safety/contract';
import { onlyFor } from '../../../../core/only-for';
import { NewTeam } from '../../../../features/people/team-editor';

export default onlyFor(admins, NewTeam);
