import {
  calc,
  checkbox,
  crew,
  date,
  group,
  is,
  multiselect,
  number,
  optional,
  photo,
  remembered,
  section,
  select,
  text,
  yesNo,
  type Starter,
} from './parts';

const PERMIT_WORK = ['Confined space', 'Hot work', 'Digging', 'Live electrical work'];

export const HAZARD_ASSESSMENT: Starter = {
  id: 'hazard-assessment',
  title: 'Field-level hazard assessment',
  summary: 'Tasks, hazards and controls with a risk score, signed by the crew before work starts.',
  language: 'en',
  fields: [
    section('the_job', 'The job', {
      help: 'Do this together, where the work is. Do a new one when the job, the crew or the conditions change.',
    }),
    text('work', 'Work to be done'),
    text('location', 'Where exactly'),
    date('date', 'Date'),
    multiselect('high_risk_work', 'High-risk work today', {
      ...optional,
      options: ['Work at height', 'Crane lift', ...PERMIT_WORK],
    }),
    text('permit_number', 'Permit number', { showIf: is('high_risk_work', ...PERMIT_WORK) }),
    text('rescue_plan', 'Rescue plan', {
      help: 'Who gets a person down or out, and with what?',
      showIf: is('high_risk_work', 'Work at height', 'Confined space'),
    }),
    yesNo('working_alone', 'Will anyone work alone?'),
    text('check_in_plan', 'Who checks on them, and how often?', {
      showIf: is('working_alone', 'Yes'),
    }),

    section('hazards_and_controls', 'Hazards and controls', {
      help: 'Look up, down and behind you. Think of falls, moving equipment, stored energy, chemicals, weather and other crews.',
    }),
    group('tasks', 'Tasks', {
      help: 'Add one for each hazard of each step. Score it as it will be with the control in place.',
      fields: [
        text('task', 'Task'),
        text('hazard', 'What could hurt someone?'),
        text('control', 'Control', {
          help: 'Remove the hazard if you can. Protective equipment comes last.',
        }),
        number('likelihood', 'Likelihood', {
          help: '1 rare, 2 unlikely, 3 possible, 4 likely, 5 almost certain.',
          min: 1,
          max: 5,
        }),
        number('severity', 'Severity', {
          help: '1 first aid, 2 medical care, 3 time off work, 4 lasting harm, 5 death.',
          min: 1,
          max: 5,
        }),
        calc('risk_score', 'Risk score', {
          help: 'From 10, do not start without your supervisor’s approval.',
          formula: 'likelihood × severity',
        }),
        text('approved_by', 'High risk: which supervisor approved this task?', {
          showIf: { key: 'risk_score', test: 'atLeast', value: 10 },
        }),
      ],
    }),
    multiselect('protective_equipment', 'Protective equipment', {
      options: [
        'Hard hat',
        'Eye protection',
        'Gloves',
        'Safety boots',
        'High-visibility clothing',
        'Hearing protection',
        'Respirator',
        'Fall harness',
      ],
    }),
    photo('work_area', 'Photo of the work area'),

    section('emergency', 'If something goes wrong'),
    text('muster_point', 'Muster point'),
    text('first_aider', 'First aider on site'),
    select('call_for_help', 'How we call for help', {
      options: ['Phone', 'Radio', 'Air horn', 'Satellite device'],
      ...remembered,
    }),

    section('sign_on', 'Sign-on'),
    checkbox('controls_in_place', 'The controls are in place'),
    crew('crew', 'Crew', {
      help: 'By signing, you say that you understand the hazards and are fit for the work. Anyone may stop work that is unsafe.',
    }),
  ],
};
