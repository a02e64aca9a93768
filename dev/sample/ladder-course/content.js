export const LESSONS = [
  {
    title: 'Inspect it first',
    points: [
      'Before each use, check the rails, rungs, feet and locks.',
      'Wipe off mud, oil and ice.',
      'If anything is bent, cracked or loose, tag the ladder and take it out of service.',
    ],
  },
  {
    title: 'Set it up',
    picture: { src: 'angle.svg', alt: 'A ladder set one out for four up, reaching above a roof' },
    points: [
      'On firm, level ground, put the base one metre out for every four up.',
      'Let the rails reach one metre above the landing, and tie them off.',
      'Look up. Keep well clear of power lines.',
    ],
  },
  {
    title: 'Climb with care',
    points: [
      'Face the ladder and keep three points of contact.',
      'Carry tools on a belt, or raise them with a line.',
      'Keep your belt buckle between the rails. To reach further, climb down and move the ladder.',
    ],
  },
];

export const QUESTIONS = [
  {
    text: 'You find a cracked rung. What do you do?',
    choices: ['Step over it', 'Tag it and take it out of service', 'Tape it up'],
    right: 1,
  },
  {
    text: 'The ladder touches the wall 4 m up. How far out is its base?',
    choices: ['1 m', '2 m', '3 m'],
    right: 0,
  },
  {
    text: 'How many points of contact do you keep while you climb?',
    choices: ['One', 'Two', 'Three'],
    right: 2,
  },
  {
    text: 'The work is just out of reach. What do you do?',
    choices: [
      'Lean out with one hand on the rail',
      'Climb down and move the ladder',
      'Hop the ladder along',
    ],
    right: 1,
  },
];
