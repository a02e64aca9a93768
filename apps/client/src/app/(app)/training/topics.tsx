import type { ReactNode } from 'react';
import { useMe } from '../../../core';
import { WithStoredReadiness } from '../../../features/qualifications/required-items';
import { TrainingRecordPdf } from '../../../features/reports/dossiers/pdf-buttons';
import { MyTopics, MyTopicsScreen } from '../../../features/training/topics';

export default function TrainingTopics(): ReactNode {
  const me = useMe();
  return (
    <MyTopicsScreen>
      <WithStoredReadiness person={me}>
        {(required) => <MyTopics required={required} />}
      </WithStoredReadiness>
      <TrainingRecordPdf person={me} />
    </MyTopicsScreen>
  );
}
