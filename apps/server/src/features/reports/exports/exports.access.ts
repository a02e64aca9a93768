import * as contract from '@safety/contract';
import type { AccessCase } from '@safety/testing/access-case';
import { openByHand } from '@safety/testing/actions';
import { saveAsset } from '@safety/testing/assets';
import { saveCertificate } from '@safety/testing/certificates';
import { assignedCourse } from '@safety/testing/courses';
import { publishTemplate, submit } from '@safety/testing/forms';
import { loneSession } from '@safety/testing/lone-worker';

const aboutTheWorker = (endpoint, make?, known = 'name'): AccessCase => ({
  endpoint,
  by: 'supervisor',
  async arrange(org, server) {
    await make?.(org, server);
    return { secret: org.worker[known] };
  },
  colleague: 'unaware',
  outsider: 'unaware',
});

const certificate = ({ worker }) => saveCertificate(worker);

export const cases: AccessCase[] = [
  // The other organization has a worker of the same name.
  aboutTheWorker(contract.exportPeople, undefined, 'id'),
  aboutTheWorker(
    contract.exportMatrix,
    ({ worker }, server) => server.sql('update users set name = id::text where id = $1', worker.id),
    'id',
  ),
  aboutTheWorker(contract.exportCertificates, certificate),
  aboutTheWorker(contract.listCertificateReport, certificate),
  aboutTheWorker(contract.exportCourseResults, (org) => assignedCourse(org)),
  aboutTheWorker(contract.listCourseResults, (org) => assignedCourse(org), 'id'),
  aboutTheWorker(contract.exportSubmissions, async ({ admin, worker }) =>
    submit(worker, await publishTemplate(admin)),
  ),
  aboutTheWorker(contract.exportActions, ({ admin, worker }) => openByHand(admin, worker)),
  aboutTheWorker(contract.exportLoneLogs, ({ worker }, server) =>
    loneSession(server, worker).start(),
  ),
  {
    ...aboutTheWorker(contract.exportAssets, ({ admin, worker }) =>
      saveAsset(admin, { assignedUserId: worker.id }),
    ),
    colleague: 'allowed',
  },
];
