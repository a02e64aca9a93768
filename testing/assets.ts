import { randomUUID } from 'node:crypto';
import { createAssetStop, putAsset } from '@safety/contract';

const now = () => new Date().toISOString();

export const assetInput = ({ id = randomUUID(), ...changes } = {}) => ({
  params: { id },
  body: { name: 'Forklift', serial: '00042', updatedAt: now(), ...changes },
});

export const saveAsset = (person, changes?) => person.call(putAsset, assetInput(changes));

export const stopInput = ({ id }, changes = {}) => ({
  params: { id },
  body: { id: randomUUID(), reason: 'The brakes are soft', at: now(), ...changes },
});

export const takeOutOfService = (person, asset, changes?) =>
  person.call(createAssetStop, stopInput(asset, changes));

export const returnInput = (...stops) => ({
  params: { id: stops[0].assetId },
  body: { stopIds: stops.map(({ id }) => id), reason: 'New pads fitted', at: now() },
});
