import type { Input, putTemplate } from '@safety/contract';

export { FORKLIFT_CHECK } from '../../apps/client/src/features/templates/starters/forklift-check';
export { HAZARD_ASSESSMENT } from '../../apps/client/src/features/templates/starters/hazard-assessment';
export { INCIDENT_REPORT } from '../../apps/client/src/features/templates/starters/incident-report';
export { LADDER_INSPECTION } from '../../apps/client/src/features/templates/starters/ladder-inspection';
export { TOOLBOX_TALK } from '../../apps/client/src/features/templates/starters/toolbox-talk';

export type Form = Pick<Input<typeof putTemplate>['body'], 'title' | 'fields'>;

const AREAS = ['North yard', 'Warehouse', 'Loading bays', 'Fuel store'];

export const SITE_INSPECTION: Form = {
  title: 'Daily site inspection',
  fields: [
    { key: 'location', label: 'Location', type: 'text', required: true },
    { key: 'date', label: 'Date of inspection', type: 'date' },
    { key: 'shift', label: 'Shift', type: 'select', options: ['Day', 'Evening', 'Night'] },
    { key: 'with_rep', label: 'A worker representative came along', type: 'checkbox' },
    { key: 'checked', label: 'Items checked', type: 'number' },
    { key: 'passed', label: 'Items passed', type: 'number' },
    {
      key: 'pass_rate',
      label: 'Pass rate (%)',
      type: 'calc',
      formula: 'round(passed / checked * 100, 1)',
    },
    { key: 'findings', label: 'What needs fixing', type: 'text' },
    { key: 'photo', label: 'Photo of the area', type: 'photo' },
    { key: 'signature', label: 'Inspector’s signature', type: 'signature' },
  ],
};

export const HAZARD_REPORT: Form = {
  title: 'Hazard report',
  fields: [
    { key: 'hazard', label: 'What did you see?', type: 'text', required: true },
    { key: 'area', label: 'Area', type: 'select', options: AREAS, required: true },
    { key: 'likelihood', label: 'How likely is harm? (1 to 5)', type: 'number' },
    { key: 'severity', label: 'How bad would it be? (1 to 5)', type: 'number' },
    { key: 'risk', label: 'Risk score', type: 'calc', formula: 'likelihood * severity' },
    { key: 'photo', label: 'Photo of the hazard', type: 'photo' },
    { key: 'action', label: 'What did you do about it?', type: 'text' },
  ],
};
