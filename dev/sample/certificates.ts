import { randomUUID } from 'node:crypto';
import {
  putCertificate,
  putCertificateType,
  rejectCertificate,
  verifyCertificate,
  type Certificate,
} from '@safety/contract';
import { addDays, addMonths } from '@safety/domain';
import type { Actor } from '../act-as';
import { makePdf } from '../make-pdf';
import type { Sample } from './people';

const FIRST_AID = {
  type: {
    name: 'First aid, level 1',
    spellings: ['OFA 1', 'Basic first aid'],
    topic: 'Emergencies',
    validMonths: 36,
  },
  issuer: 'Harbour First Aid School',
  daysLeft: 410,
};
const FALL_PROTECTION = {
  type: {
    name: 'Fall protection',
    spellings: ['Fall arrest'],
    topic: 'Working at height',
    validMonths: 36,
  },
  issuer: 'Summit Safety Training',
  daysLeft: 12,
};
const FORKLIFT = {
  type: {
    name: 'Forklift operator',
    spellings: ['Forklift', 'Lift truck'],
    topic: 'Equipment',
    validMonths: 24,
  },
  issuer: 'Valley Equipment Training',
  daysLeft: -20,
};
const ORIENTATION = {
  type: { name: 'Site orientation', spellings: ['Induction'], topic: 'General', validMonths: null },
  issuer: 'Ridgeline Construction',
  daysLeft: -400,
};
const TICKETS = [FIRST_AID, FALL_PROTECTION, FORKLIFT, ORIENTATION];

/**
 * The admin and the supervisor hold one in each status, and the supervisor a renewed and a rejected
 * one. Each of the crew has a renewal that waits to be verified. The invited worker starts with none.
 */
export async function addCertificates({ admin, supervisor, crew, today }: Sample): Promise<void> {
  async function enter(
    person: Actor,
    { type: { name, validMonths }, issuer }: (typeof TICKETS)[number],
    daysLeft: number,
  ): Promise<Certificate> {
    const end = addDays(today, daysLeft);
    const issuedOn = addMonths(end, -(validMonths ?? 0));
    const expiresOn = validMonths === null ? null : end;
    const fileKey = await person.upload(
      await makePdf(name, [
        `${issuer} certifies that ${person.name} completed this training on ${issuedOn}.`,
        'This is a sample.',
      ]),
    );
    return person.call(putCertificate, {
      params: { id: randomUUID() },
      body: { name, issuer, issuedOn, expiresOn, fileKey, updatedAt: new Date().toISOString() },
    });
  }
  const verify = (verifier: Actor, { id, revision }: Certificate): Promise<unknown> =>
    verifier.call(verifyCertificate, { params: { id }, body: { revision } });

  for (const { type } of TICKETS) {
    await admin.call(putCertificateType, { params: { id: randomUUID() }, body: type });
  }
  for (const [index, person] of [admin, supervisor, ...crew].entries()) {
    for (const ticket of TICKETS) {
      const entered = await enter(person, ticket, ticket.daysLeft + index ** 2 * 4);
      if (person !== admin) await verify(person === supervisor ? admin : supervisor, entered);
    }
  }
  for (const person of crew) await enter(person, FORKLIFT, 720);

  await verify(admin, await enter(supervisor, FIRST_AID, -670));
  const { id, revision } = await enter(supervisor, FORKLIFT, 720);
  const reason = 'This is the attendance sheet. Please attach the operator card.';
  await admin.call(rejectCertificate, { params: { id }, body: { revision, reason } });
}
