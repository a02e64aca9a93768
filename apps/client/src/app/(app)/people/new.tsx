import { admins } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { NewPerson } from '../../../features/people/person-editor';

export default onlyFor(admins, NewPerson);
