import type { Input, putTemplate } from '@safety/contract';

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

/** Never remembered: yesterday's "Good" must not open today's check. */
const condition = (key: string, label: string): Form['fields'][number] => ({
  key,
  label,
  type: 'select',
  options: ['Good', 'Defective'],
  required: true,
  remember: false,
});

export const FORKLIFT_CHECK: Form = {
  title: 'Forklift pre-use check',
  fields: [
    {
      key: 'truck',
      label: 'Truck',
      type: 'select',
      options: ['FL-01', 'FL-02', 'FL-03'],
      required: true,
    },
    { key: 'hours', label: 'Hour meter', type: 'number', required: true },
    { key: 'service_at', label: 'Next service, from the sticker (hours)', type: 'number' },
    {
      key: 'hours_left',
      label: 'Hours until service',
      type: 'calc',
      formula: 'service_at - hours',
    },
    condition('forks', 'Forks, mast and chains'),
    condition('brakes', 'Brakes and steering'),
    condition('warnings', 'Horn, lights and seat belt'),
    { key: 'photo', label: 'Photo of any defect', type: 'photo' },
    { key: 'signature', label: 'Operator’s signature', type: 'signature', required: true },
  ],
};

export const LADDER_INSPECTION: Form = {
  title: 'Ladder inspection',
  fields: [
    { key: 'tag', label: 'Number on the ladder’s tag', type: 'text', required: true },
    { key: 'style', label: 'Type', type: 'select', options: ['Step', 'Extension', 'Platform'] },
    condition('rails', 'Rails and rungs'),
    condition('feet', 'Feet, locks and spreaders'),
    { key: 'tagged_out', label: 'Tagged out of service', type: 'checkbox', remember: false },
    { key: 'next_due', label: 'Next inspection', type: 'date' },
    { key: 'signature', label: 'Inspector’s signature', type: 'signature', required: true },
  ],
};
