import {
  crew,
  date,
  group,
  is,
  number,
  optional,
  photo,
  section,
  select,
  text,
  yesNo,
  type Starter,
} from './parts';

export const TOOLBOX_TALK: Starter = {
  id: 'toolbox-talk',
  title: 'Toolbox talk',
  summary: 'What was covered, what the crew raised, and who was there.',
  language: 'en',
  fields: [
    section('the_talk', 'The talk', {
      help: 'Keep to one topic that matters for today’s work, and ask more than you tell.',
    }),
    text('topic', 'Topic'),
    date('date', 'Date'),
    text('led_by', 'Led by'),
    select('reason', 'Why this topic?', {
      options: [
        'Planned talk',
        'New task or equipment',
        'Changed conditions',
        'Incident or near miss',
      ],
    }),
    text('lesson', 'What happened, and what do we now do differently?', {
      help: 'Leave out the names of anyone who was hurt.',
      showIf: is('reason', 'Incident or near miss'),
    }),
    text('main_points', 'Main points covered'),
    number('minutes', 'Length in minutes', { ...optional, min: 1, max: 240 }),
    photo('handout', 'Photo of any handout or whiteboard'),

    section('from_the_crew', 'From the crew'),
    text('follow_up', 'News on concerns from the last talk', optional),
    yesNo('concerns_raised', 'Did anyone raise a concern?'),
    group('concerns', 'Concerns', {
      showIf: is('concerns_raised', 'Yes'),
      fields: [
        text('concern', 'Concern'),
        text('response', 'What was agreed'),
        yesNo('settled', 'Settled on the spot?'),
        text('owner', 'Who follows it up?', { showIf: is('settled', 'No') }),
        date('due', 'By when?', { showIf: is('settled', 'No') }),
      ],
    }),

    section('attendance', 'Attendance'),
    crew('attendees', 'Attendees', {
      help: 'Everyone signs, with the leader and any visitors. By signing, you say that you heard the talk and could ask questions.',
    }),
  ],
};
