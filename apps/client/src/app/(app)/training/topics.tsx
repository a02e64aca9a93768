import type { ReactNode } from 'react';
import { useMe } from '../../../core';
import { WithStoredReadiness } from '../../../features/qualifications/required-items';
import { MyTopics, MyTopicsScreen } from '../../../features/training/topics';

export default function TrainingTopics(): ReactNode {
  return (
    <MyTopicsScreen>
      <WithStoredReadiness person={useMe()}>
        {(required) => <MyTopics required={required} />}
      </WithStoredReadiness>
    </MyTopicsScreen>
  );
}
