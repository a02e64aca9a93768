import {
  calc,
  date,
  group,
  is,
  multiselect,
  number,
  optional,
  photo,
  section,
  select,
  signature,
  text,
  yesNo,
  type Starter,
} from './parts';

export const INCIDENT_REPORT: Starter = {
  id: 'incident-report',
  title: 'Incident report',
  summary: 'Injuries, near misses, damage and spills. It asks only about what happened.',
  language: 'en',
  fields: [
    section('what_happened', 'What happened', {
      help: 'First get help and make the area safe. After a serious incident, phone your supervisor now and leave the scene as it is: the law may require a report at once.',
    }),
    multiselect('kind', 'Kind of incident', {
      options: [
        'Injury or illness',
        'Near miss',
        'Damage',
        'Spill or release',
        'Fire',
        'Violence or threat',
      ],
    }),
    date('date', 'Date'),
    text('time', 'Time'),
    text('location', 'Where exactly'),
    text('account', 'Describe it, step by step', {
      help: 'Say what you saw and heard, and what work was under way. Leave out blame.',
    }),
    select('potential', 'How bad could it have been?', {
      options: ['Minor', 'Time off work', 'Lasting harm or death'],
    }),
    photo('scene', 'Photo of the scene'),

    section('injuries', 'Injuries', { showIf: is('kind', 'Injury or illness') }),
    group('people_hurt', 'People hurt', {
      fields: [
        text('person', 'Name'),
        select('relation', 'They are', {
          options: ['An employee', 'A contractor', 'A visitor or passer-by'],
        }),
        text('injury', 'Injury, and part of the body'),
        select('treatment', 'Treatment', {
          options: ['None', 'First aid', 'Clinic or doctor', 'Hospital'],
        }),
        text('treated_by', 'Treated where, and by whom?', {
          showIf: { key: 'treatment', test: 'isNot', value: ['None'] },
        }),
        select('time_off', 'Will they miss work?', { options: ['Yes', 'No', 'Not known yet'] }),
      ],
    }),

    section('damage', 'Damage', { showIf: is('kind', 'Damage') }),
    group('damaged_items', 'Damaged items', {
      fields: [
        text('item', 'What was damaged, and how?'),
        number('estimated_cost', 'Estimated cost', { ...optional, min: 0 }),
      ],
    }),
    calc('total_cost', 'Total estimated cost', { formula: 'sum(estimated_cost)' }),

    section('spill', 'Spill or release', { showIf: is('kind', 'Spill or release') }),
    text('substance', 'What, and about how much?'),
    yesNo('escaped', 'Did it reach soil, a drain or water?'),

    section('response', 'Response'),
    text('done_at_once', 'What was done right away?'),
    text('reported_to', 'Who was told, and when?'),
    group('witnesses', 'Witnesses', {
      ...optional,
      fields: [text('witness', 'Witness’s name'), text('contact', 'How to reach them', optional)],
    }),
    multiselect('factors', 'What may have played a part?', {
      ...optional,
      options: [
        'Equipment or tools',
        'Procedure',
        'Training',
        'Work area or weather',
        'Time pressure or fatigue',
        'Communication',
      ],
    }),
    text('prevention', 'What would stop it from happening again?', optional),
    signature('signature', 'Reporter’s signature'),
  ],
};
