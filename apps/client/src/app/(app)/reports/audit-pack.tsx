import { supervisors } from '@safety/contract';
import { onlyFor } from '../../../core/only-for';
import { PackScreen } from '../../../features/reports/dossiers/pack-screen';

export default onlyFor(supervisors, PackScreen);
