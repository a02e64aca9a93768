import type { Content } from 'pdfmake/interfaces';

const section = (text: string, ...body: Content[]): Content => ({
  stack: [{ text, fontSize: 18, bold: true, marginBottom: 6 }, ...body],
  unbreakable: true,
});
const spaced = (lines: string[]): Content[] => lines.map((text) => ({ text, marginBottom: 6 }));
const steps = (...lines: string[]): Content => ({ ol: spaced(lines) });
const points = (...lines: string[]): Content => ({ ul: spaced(lines) });

export const byline = (reference: string): Content => ({
  text: `Ridgeline Construction · ${reference} · A sample, not for use on a real site`,
  fontSize: 10,
  color: '#3D4A57',
});

export const LOCKOUT: Content[] = [
  byline('SOP-04'),
  section(
    '1. When this applies',
    'Follow this procedure before you clean, clear, adjust or repair any machine that could start, move or release energy while you are within its reach. A stop button or an interlock is not isolation.',
  ),
  section(
    '2. Who does what',
    points(
      'Everyone who works on the machine fits their own lock and carries its only key.',
      'The supervisor confirms that each of them is trained, and keeps the lock register.',
      'Everyone else leaves locked or tagged equipment alone.',
    ),
  ),
  section('3. Find every source of energy', {
    layout: 'lightHorizontalLines',
    fontSize: 12,
    table: {
      headerRows: 1,
      widths: ['auto', '*', '*'],
      body: [
        ['Energy', 'Isolate it', 'Prove it'].map((text) => ({ text, bold: true })),
        ['Electrical', 'Open and lock the disconnect', 'An electrician tests it dead'],
        ['Hydraulic', 'Lock the valve, bleed the line', 'The gauge reads zero'],
        ['Air', 'Lock the supply, vent the tank', 'The vent is silent'],
        ['Gravity', 'Lower, pin or block the part', 'It rests on its blocks'],
      ],
    },
  }),
  section(
    '4. Lock out',
    steps(
      'Tell the operator and those nearby what will be shut down, and for how long.',
      'Stop the machine with its usual controls, and wait until every part is still.',
      'Isolate each source of energy that you found in section 3.',
      'Fit your lock at each isolation point, with a tag that gives your name and the date.',
      'Release or block what is stored: pressure, springs, raised parts and heat.',
      'Check that everyone is clear, then try to start the machine. Nothing may move.',
      'Return the controls to off, and begin the work.',
    ),
  ),
  section(
    '5. Crews and shift changes',
    'With more than three people, the supervisor locks the isolation points and puts the keys in a lock box. Each person then locks the box. At a shift change, the arriving crew locks on before the leaving crew locks off.',
  ),
  section(
    '6. Return to service',
    steps(
      'Take away tools and blocks, and refit every guard.',
      'Walk around the machine, and account for everyone who worked on it.',
      'Remove your own lock and tag, and nobody else’s.',
      'Warn those nearby, restore the energy, and run the machine without a load.',
    ),
  ),
  section(
    '7. A lock that was left on',
    'Only the site manager may have a lock cut. They first speak to its owner or confirm that the owner has left the site, inspect the machine, and write down what they did. The owner is told before their next shift.',
  ),
];

export const LADDERS: Content[] = [
  byline('SOP-07'),
  section(
    '1. Before you climb',
    steps(
      'Use a platform or a lift instead if the job is long or needs both hands.',
      'Fill in the ladder inspection. Tag out a ladder that fails it.',
      'Look up for power lines. Near any wiring, use fibreglass.',
      'Stand it on firm, level ground, one metre out for every four up, and tie it off.',
    ),
  ),
  section(
    '2. On the ladder',
    points(
      'Face it, and keep three points of contact.',
      'Keep your belt buckle between the rails. Climb down and move it to reach further.',
      'Raise tools on a line or carry them in a belt.',
    ),
  ),
];

export const EMERGENCY_CARD: Content[] = [
  byline('North yard'),
  steps(
    'Stop work, and keep yourself out of the danger.',
    'Call the emergency number. Give the address on the sign at the main gate.',
    'Call the first aid attendant on radio channel 1.',
    'Send someone to the main gate to guide the crew in.',
    'On three long blasts of the horn, go to the muster point and stay until counted.',
  ),
];

const place = (x: number, y: number, width: number, fill: string, name: string): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="200" rx="8" fill="${fill}"/>
   <text x="${x + width / 2}" y="${y + 112}" text-anchor="middle" fill="#fff">${name}</text>`;

export const SITE_PLAN_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="900" height="1100" font-family="sans-serif" font-size="34">
    <rect width="900" height="1100" fill="#fff"/>
    <text x="40" y="80" font-size="48" font-weight="bold" fill="#0A4595">North yard site plan</text>
    <rect x="40" y="120" width="820" height="880" fill="#F3F5F7" stroke="#3D4A57" stroke-width="4" stroke-dasharray="16 10"/>
    <rect x="390" y="400" width="120" height="610" fill="#B9C4CF"/>
    ${place(80, 160, 740, '#3D4A57', 'Warehouse and loading bays')}
    ${place(80, 450, 280, '#0A4595', 'Office, first aid')}
    ${place(540, 450, 280, '#9B1414', 'Fuel store')}
    ${place(80, 760, 280, '#0B5A2B', 'Muster point')}
    ${place(540, 760, 280, '#5F6C79', 'Parking')}
    <text x="450" y="1060" text-anchor="middle">Main gate</text>
  </svg>`;

export const TOOLBOX_TOPICS = {
  'Backing vehicles': 'Agree on signals first. A driver who loses sight of the spotter stops.',
  'Cold weather': 'Dress in layers, change wet gloves, and watch each other for white skin.',
  'Dropped objects': 'Tether tools at height, and rope off the ground below.',
  'Eye protection': 'Wear glasses everywhere on site, and add a face shield to grind.',
  'Hand injuries': 'Look for the pinch point before you put a hand near a load.',
  'Heat stress': 'Drink before you are thirsty, and rest in the shade. Confusion is an emergency.',
  'Hot work': 'Get the permit, clear what can burn, and keep a fire watch afterwards.',
  Housekeeping: 'Clear up as you go, and keep cords and offcuts out of walkways.',
  'Lifting by hand': 'Plan the route, keep the load close, and ask for help early.',
  'Near misses': 'Report it the same day. The next person may not be as lucky.',
  'Silica dust': 'Cut wet or with extraction, and never sweep it dry.',
  Trenches: 'Stay out until it is sloped or shored, and keep the spoil back from the edge.',
};
