import { supervisors } from '@safety/contract';
import { onlyFor } from '../../core/only-for';
import { MatrixScreen } from '../../features/qualifications/matrix/matrix-screen';
import { exportAction } from '../../features/reports/exports/export-action';

export default onlyFor(supervisors, () => <MatrixScreen accessory={exportAction('matrix')} />);
