import { supervisors } from '@safety/contract';
import { onlyFor } from '../../../../../core/only-for';
import { PreviewScreen } from '../../../../../features/training/player/preview-screen';

export default onlyFor(supervisors, PreviewScreen);
