import { expect, test } from 'vitest';
import { compareNames } from './names';

test.each([
  ['Marc Roy', 'ROY, MARC', 'same'],
  ['Marc Roy', 'Roy Marc', 'same'],
  ['Marc Roy', 'M. Roy', 'same'],
  ['Marc Roy', 'Marc A. Roy, CRSP', 'same'],
  ['Marc André Roy', 'Marc A. Roy', 'same'],
  ['Jean Marc Roy', 'Jean-Marc Roy', 'same'],
  ['Marie Roy', 'Marie Roy-Côté', 'same'],
  ['Marie Roy', 'Marie Côté', 'new surname'],
  ['Marc Roy', 'Marie Roy', 'related'],
  ['Paul Roy', 'Paula Roy', 'related'],
  ['Marc A. Roy', 'Anne Roy', 'related'],
  ['Marc Roy', 'R. Roy', 'related'],
  ['Marc Roy', 'Marc Roy Jr.', 'related'],
  ['Marc Roy', 'Jean-Marc Roy', 'related'],
  ['Marie-Ève Roy', 'Marie-Claude Roy', 'related'],
  ['Juan Carlos Pérez', 'Juan Pablo Pérez', 'related'],
  ['Marc Roy', 'Al Bell', 'unrelated'],
])('%s and %s: %s', (one, other, verdict) => {
  expect([compareNames(one, other), compareNames(other, one)]).toEqual([verdict, verdict]);
});
