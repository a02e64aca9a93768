import { checkSuggestions } from '@safety/domain';
import { expect, test } from 'vitest';
import {
  FORKLIFT_CHECK,
  HAZARD_ASSESSMENT,
  INCIDENT_REPORT,
  LADDER_INSPECTION,
  SITE_INSPECTION,
  TOOLBOX_TALK,
} from '../sample/forms';
import { VEHICLE_CHECK } from '../sample/french-form';
import { ruleBasedAssistant } from '.';

const SPANISH = {
  language: 'es-MX',
  fields: [
    { key: 'a', label: 'Lugar', type: 'text' },
    { key: 'b', label: 'Fecha', type: 'date' },
    { key: 'c', label: 'Altura (m)', type: 'number' },
    { key: 'd', label: 'Equipo', type: 'multiselect', options: ['Casco', 'Guantes', 'Arnés'] },
    { key: 'e', label: 'Frenos', type: 'check' },
    { key: 'f', label: 'Bocina', type: 'check' },
  ],
};
const fail = (note) => ({ result: 'fail', note });
const NEAR_MISS =
  'Yesterday we had a near miss when a pallet slid off the forks. Nobody was injured, and there was no damage. Location: bay 4. The time was 14:30. Fatigue played a part.';

test.each([
  [
    'Propane truck, hour meter reads 4,312.5. The left fork is cracked and the brakes are fine. The horn doesn’t work. No hydraulic leaks.',
    FORKLIFT_CHECK,
    {
      power: 'Propane',
      hour_meter: 4312.5,
      forks: fail('The left fork is cracked'),
      horn: fail('The horn doesn’t work'),
    },
  ],
  [
    'Truck number is FL-07. The seat belt and the mirrors are damaged, so it is unsafe to use the truck.',
    FORKLIFT_CHECK,
    {
      truck_number: 'FL-07',
      seat_belt: fail('The seat belt and the mirrors are damaged'),
      lights: fail('the mirrors are damaged'),
    },
  ],
  ['The tires are not worn. The truck is not safe to use.', FORKLIFT_CHECK, {}],
  [
    'Extension ladder with one bent rung, the rope is frayed but the feet are good. Sending it for repair.',
    LADDER_INSPECTION,
    {
      ladder_type: 'Extension',
      rungs: fail('Extension ladder with one bent rung'),
      rope: fail('the rope is frayed'),
      outcome: 'Repair',
    },
  ],
  [
    'Hot work on the roof today, permit number HW-4471. No digging, crane lift or confined space. Everyone has hard hats and gloves, but no respirator. The muster point is the north gate.',
    HAZARD_ASSESSMENT,
    {
      date: '2027-03-01',
      high_risk_work: ['Hot work'],
      permit_number: 'HW-4471',
      protective_equipment: ['Hard hat', 'Gloves'],
      muster_point: 'the north gate',
    },
  ],
  [
    'Task: weld the rail, hazard: sparks, control: no fuel within 10 m, likelihood 2 and severity 3. Task: carry sheets. Hazard: wind. Severity 9.',
    HAZARD_ASSESSMENT,
    {
      tasks: [
        {
          task: 'weld the rail',
          hazard: 'sparks',
          control: 'no fuel within 10 m',
          likelihood: 2,
          severity: 3,
        },
        { task: 'carry sheets', hazard: 'wind' },
      ],
    },
  ],
  [
    'Planned talk this morning, led by Dana Roy. The topic was working in the cold. It took 15 minutes. Lee raised a concern.',
    TOOLBOX_TALK,
    {
      reason: 'Planned talk',
      date: '2027-03-01',
      led_by: 'Dana Roy',
      topic: 'working in the cold',
      minutes: 15,
      concerns_raised: 'Yes',
    },
  ],
  [
    NEAR_MISS,
    INCIDENT_REPORT,
    {
      kind: ['Near miss'],
      date: '2027-02-28',
      time: '14:30',
      location: 'bay 4',
      account: NEAR_MISS,
      factors: ['Time pressure or fatigue'],
    },
  ],
  [
    'Night shift. We checked 40 items and 38 passed.',
    SITE_INSPECTION,
    { shift: 'Night', checked: 40, passed: 38 },
  ],
  [
    'Camionnette vérifiée aujourd’hui, kilométrage 84 210. Les pneus sont usés mais les freins ne sont pas défectueux. Le klaxon ne fonctionne pas. Il y a un extincteur, pas de trousse de secours.',
    VEHICLE_CHECK,
    {
      vehicule: 'Camionnette',
      date: '2027-03-01',
      kilometrage: 84210,
      pneus: fail('Les pneus sont usés'),
      klaxon: fail('Le klaxon ne fonctionne pas'),
      a_bord: ['Extincteur'],
    },
  ],
  [
    'Ayer por la mañana trabajamos a una altura de 2,5 m con casco y arnés, sin guantes. El lugar es la nave 3. Los frenos están gastados y la bocina funciona.',
    SPANISH,
    {
      a: 'la nave 3',
      b: '2027-02-28',
      c: 2.5,
      d: ['Casco', 'Arnés'],
      e: fail('Los frenos están gastados'),
    },
  ],
])('%s', async (description, { fields, language = 'en' }, expected) => {
  const request = { fields, language, description, today: '2027-03-01' };
  expect(checkSuggestions(fields, await ruleBasedAssistant.suggest(request))).toEqual(expected);
});
