import {
  check,
  checkbox,
  critical,
  date,
  is,
  optional,
  section,
  select,
  signature,
  text,
  type Starter,
} from './parts';

export const LADDER_INSPECTION: Starter = {
  id: 'ladder-inspection',
  title: 'Ladder inspection',
  summary: 'Checks that fit the type of ladder, and what becomes of it.',
  language: 'en',
  fields: [
    text('tag_number', 'Number on the ladder’s tag', {
      ...optional,
      help: 'Not needed if you started this form from the ladder’s own page or label.',
    }),
    select('ladder_type', 'Type', { options: ['Step', 'Platform', 'Extension', 'Straight'] }),

    section('condition', 'Condition', {
      help: 'Lay it down in good light and look at both sides. Paint or tape can hide a crack.',
    }),
    critical('rails', 'Side rails', {
      help: 'Straight, with no cracks, dents, rot or bare fibres.',
    }),
    critical('rungs', 'Rungs or steps', { help: 'All there, tight and unbent.' }),
    critical('feet', 'Feet', { help: 'All there, with tread left on the pads.' }),
    critical('fasteners', 'Rivets, bolts and braces'),
    critical('spreaders', 'Spreaders and hinges', {
      help: 'They lock open, and the ladder stands without a wobble.',
      showIf: is('ladder_type', 'Step', 'Platform'),
    }),
    critical('platform', 'Platform and guardrail', { showIf: is('ladder_type', 'Platform') }),
    critical('rung_locks', 'Rung locks', {
      help: 'Both seat fully on the rung.',
      showIf: is('ladder_type', 'Extension'),
    }),
    check('rope', 'Rope and pulley', { showIf: is('ladder_type', 'Extension') }),
    check('clean', 'Free of oil, mud and ice'),
    check('labels', 'Load rating and warning labels can be read'),

    section('result', 'Result', {
      help: 'A ladder that fails a critical check must not be climbed.',
    }),
    select('outcome', 'What becomes of the ladder?', {
      options: ['Stays in use', 'Repair', 'Scrap'],
    }),
    checkbox('tagged_out', 'I have tagged it and taken it out of the work area', {
      showIf: is('outcome', 'Repair', 'Scrap'),
    }),
    date('next_inspection', 'Next inspection', {
      ...optional,
      showIf: is('outcome', 'Stays in use'),
    }),
    signature('signature', 'Inspector’s signature'),
  ],
};
