import { FIELD_TYPES } from '@safety/domain';

export const rows = ({ ID }) => ({
  templates: {
    folderId: ID,
    title: 'Ladder inspection',
    language: 'en',
    version: 1,
    fields: FIELD_TYPES.map((type) => ({
      key: type,
      label: `The ${type}`,
      type,
      required: false,
      options: ['Yard', 'Shop'],
      formula: 'number * 2',
      fields: [{ key: 'task', label: 'Task', type: 'text', required: false }],
    })),
  },
});
