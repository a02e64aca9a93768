import {
  check,
  checkbox,
  critical,
  is,
  number,
  optional,
  section,
  select,
  signature,
  text,
  yesNo,
  type Starter,
} from './parts';

export const FORKLIFT_CHECK: Starter = {
  id: 'forklift-check',
  title: 'Forklift pre-use check',
  summary: 'A walk-around and a running test before each shift, with critical checks.',
  language: 'en',
  fields: [
    text('truck_number', 'Truck number', {
      ...optional,
      help: 'Not needed if you started this form from the truck’s own page or label.',
    }),
    number('hour_meter', 'Hour meter', { min: 0 }),
    select('power', 'Power', { options: ['Electric', 'Propane', 'Diesel or gasoline'] }),

    section('walk_around', 'Walk around, with the key off', {
      help: 'If a critical check fails, do not drive the truck.',
    }),
    critical('forks', 'Forks', { help: 'No cracks, bends or worn heels. Locking pins in place.' }),
    critical('mast_and_chains', 'Mast and chains', {
      help: 'Even tension, and no kinked or broken links. Keep your hands out of the mast.',
    }),
    critical('hydraulics', 'Hydraulic hoses and cylinders', {
      help: 'No leaks, bulges or chafing.',
    }),
    critical('tires', 'Tires and wheels', { help: 'No deep cuts, flats or missing nuts.' }),
    critical('overhead_guard', 'Overhead guard and load backrest'),
    critical('battery', 'Battery and cables', {
      help: 'Held down, with no bare wire or leaks.',
      showIf: is('power', 'Electric'),
    }),
    critical('propane', 'Propane tank and hose', {
      help: 'Clamped in place, with no smell, hiss or frost.',
      showIf: is('power', 'Propane'),
    }),
    check('fluids', 'Engine oil and coolant', {
      showIf: is('power', 'Propane', 'Diesel or gasoline'),
    }),
    check('capacity_plate', 'Capacity plate', { help: 'Readable, and right for any attachment.' }),

    section('running_test', 'From the seat, with the key on'),
    critical('seat_belt', 'Seat belt'),
    critical('brakes', 'Brakes', {
      help: 'The foot brake stops it, and the parking brake holds it.',
    }),
    critical('steering', 'Steering'),
    critical('lift_and_tilt', 'Lift and tilt', { help: 'Smooth all the way, with no drift.' }),
    critical('horn', 'Horn and reversing alarm'),
    check('lights', 'Lights, mirrors and gauges'),

    section('result', 'Result'),
    yesNo('safe_to_use', 'Is the truck safe to use?'),
    checkbox('tagged_out', 'I have tagged it out, taken the key and told my supervisor', {
      showIf: is('safe_to_use', 'No'),
    }),
    signature('signature', 'Operator’s signature'),
  ],
};
