import { admins } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { TemplateList } from '../../../features/templates/builder/template-list';

export default onlyFor(admins, TemplateList);
