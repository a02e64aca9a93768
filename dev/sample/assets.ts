import { randomUUID } from 'node:crypto';
import {
  createAssetStop,
  putAsset,
  returnAssetToService,
  type Asset,
  type AssetStop,
} from '@safety/contract';
import { BLANK_ASSET, DAY, toInstant, type AssetContent } from '@safety/domain';
import { FORKLIFT_CHECK, LADDER_INSPECTION } from './forms';
import { idFinder } from './ids';
import type { Sample } from './people';

const daysAgo = (days: number): string => toInstant(Date.now() - days * DAY);

/** Over 25, which takes "Load more". One ladder and one forklift's attachment are out of service. */
export async function addAssets({ admin, supervisor, worker, crew }: Sample): Promise<void> {
  const idOf = await idFinder(admin);
  const add = (content: Partial<AssetContent>): Promise<Asset> =>
    admin.call(putAsset, {
      params: { id: randomUUID() },
      body: { ...BLANK_ASSET, ...content, updatedAt: daysAgo(90) },
    });
  const stop = ({ id }: Asset, reason: string, days: number): Promise<AssetStop> =>
    worker.call(createAssetStop, {
      params: { id },
      body: { id: randomUUID(), reason, at: daysAgo(days) },
    });
  const addForklift = (number: number): Promise<Asset> =>
    add({
      name: 'Forklift',
      tag: `FL-0${number}`,
      serial: `00${41870 + number * 13}`,
      fields: { Capacity: '2,500 kg', Fuel: 'Propane', 'Kept at': 'North yard' },
      formTemplateIds: [idOf('templates', FORKLIFT_CHECK.title)],
      requiredTypeId: idOf('certificateTypes', 'Forklift operator'),
    });

  const repaired = await addForklift(1);
  await supervisor.call(putAsset, {
    params: { id: repaired.id },
    body: { ...repaired, assignedUserId: crew[1]?.id, updatedAt: daysAgo(30) },
  });
  const fault = await stop(repaired, 'The horn does not sound.', 12);
  await supervisor.call(returnAssetToService, {
    params: { id: repaired.id },
    body: { stopIds: [fault.id], reason: 'Horn relay replaced and tested.', at: daysAgo(11) },
  });
  await add({ name: 'Propane cylinder', tag: 'PC-14', parentId: (await addForklift(2)).id });
  const extensions = await add({
    name: 'Fork extensions',
    tag: 'FX-01',
    parentId: (await addForklift(3)).id,
  });
  await stop(extensions, 'A weld on the left heel loop is cracked.', 1);
  await add({ name: 'Generator', tag: 'GN-01', fields: { Output: '6.5 kW' }, retired: true });

  for (let number = 1; number <= 24; number++) {
    const ladder = await add({
      name: number % 3 ? 'Ladder, extension' : 'Ladder, step',
      tag: `LD-${String(number).padStart(2, '0')}`,
      fields: { Length: number % 3 ? '7.3 m' : '2.4 m', Material: 'Fibreglass' },
      assignedUserId: [worker, ...crew][number - 1]?.id ?? null,
      formTemplateIds: [idOf('templates', LADDER_INSPECTION.title)],
    });
    if (number === 7) await stop(ladder, 'The third rung is bent.', 2);
  }
}
