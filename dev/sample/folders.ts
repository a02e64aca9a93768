import { randomUUID } from 'node:crypto';
import { putDocument, putFolder, putTemplate, type Document } from '@safety/contract';
import type { Content } from 'pdfmake/interfaces';
import sharp from 'sharp';
import { makePdf } from '../make-pdf';
import {
  FORKLIFT_CHECK,
  HAZARD_ASSESSMENT,
  HAZARD_REPORT,
  INCIDENT_REPORT,
  LADDER_INSPECTION,
  SITE_INSPECTION,
  TOOLBOX_TALK,
  type Form,
} from './forms';
import { VEHICLE_CHECK } from './french-form';
import type { Sample } from './people';
import {
  byline,
  EMERGENCY_CARD,
  LADDERS,
  LOCKOUT,
  SITE_PLAN_SVG,
  TOOLBOX_TOPICS,
} from './procedures';
import { reviseAndSign } from './signing';

/** Twelve topics, five times over: sixty items, which take "Load more" twice. */
const TALKS = Array.from({ length: 5 }, () => Object.entries(TOOLBOX_TOPICS)).flat();

export async function addFolders(sample: Sample): Promise<void> {
  const { admin } = sample;
  const fresh = (): { id: string } => ({ id: randomUUID() });
  const addFolder = async (name: string, parentId?: string): Promise<string> =>
    (await admin.call(putFolder, { params: fresh(), body: { name, parentId } })).id;
  const addForm = (folderId: string, form: Form): Promise<unknown> =>
    admin.call(putTemplate, { params: fresh(), body: { language: 'en', ...form, folderId } });

  async function addDocument(
    folderId: string,
    kind: Document['kind'],
    title: string,
    content: Content[] | Buffer,
  ): Promise<Document> {
    const fileKey = await admin.upload(
      Array.isArray(content) ? await makePdf(title, content) : content,
    );
    return admin.call(putDocument, { params: fresh(), body: { folderId, kind, title, fileKey } });
  }

  const daily = await addFolder('Crew forms');
  const inspections = await addFolder('Inspections');
  const equipment = await addFolder('Equipment', inspections);
  const procedures = await addFolder('Procedures');
  const emergencies = await addFolder('Emergencies', procedures);
  const talks = await addFolder('Toolbox talks');
  const sitePlan = await sharp(Buffer.from(SITE_PLAN_SVG)).png().toBuffer();

  await Promise.all([
    addForm(daily, HAZARD_ASSESSMENT),
    addForm(daily, TOOLBOX_TALK),
    addForm(daily, INCIDENT_REPORT),
    addForm(inspections, SITE_INSPECTION),
    addForm(inspections, HAZARD_REPORT),
    addForm(equipment, FORKLIFT_CHECK),
    addForm(equipment, LADDER_INSPECTION),
    addForm(equipment, VEHICLE_CHECK),
    addDocument(procedures, 'sop', 'Lockout and tagout', LOCKOUT).then((lockout) =>
      reviseAndSign(sample, lockout),
    ),
    addDocument(procedures, 'sop', 'Working from ladders', LADDERS),
    addDocument(emergencies, 'pdf', 'What to do in an emergency', EMERGENCY_CARD),
    addDocument(emergencies, 'image', 'North yard site plan', sitePlan),
    ...TALKS.map(([topic, advice], index) =>
      addDocument(talks, 'pdf', `Talk ${index + 1}: ${topic}`, [
        byline('Toolbox talk'),
        advice,
        'Ask the crew: where could this catch us out today, and what will we do about it?',
      ]),
    ),
  ]);
}
