import { IMAGE_TYPES, type Submission, type SubmissionWrite } from '@safety/contract';
import { capAt, checkAnswers, imagesIn, rememberedAnswers, type FormValues } from '@safety/domain';
import { inTransaction, type CallerContext } from '../../core/context';
import { attachFiles } from '../../core/files/attachments';
import { conflict, invalid } from '../../core/http/refusals';
import { sha256 } from '../../core/tokens';
import { publishedForm } from '../templates';
import { insertSubmission } from './insert';
import { readableSubmissions, submissionFiles } from './queries';

/** Without the times and a site that was left out, which may differ on each arrival. */
function fingerprintOf(submission: Submission, { siteId }: SubmissionWrite): string {
  const { userId, templateId, templateVersion, assetId, values, attachments } = submission;
  const content = [userId, templateId, templateVersion, assetId, values, attachments];
  return sha256(JSON.stringify(siteId ? [...content, siteId] : content));
}

/** A closed site is accepted, since the form may have waited on a device. */
async function siteOf(
  { db, orgId, caller }: CallerContext,
  { siteId = caller.siteId }: SubmissionWrite,
): Promise<string | null> {
  if (siteId === null || siteId === caller.siteId) return siteId;
  await db
    .selectFrom('sites')
    .select('id')
    .where((eb) => eb.and({ orgId, id: siteId }))
    .executeTakeFirstOrThrow(() => invalid({ siteId: 'Choose a site of this organization.' }));
  return siteId;
}

async function storeOnce(
  context: CallerContext,
  submission: Submission,
  fingerprint: string,
  defaults: FormValues,
): Promise<Submission> {
  const { id } = submission;
  if (await insertSubmission(context, submission, fingerprint, defaults)) return submission;
  return readableSubmissions(context)
    .where((eb) => eb.and({ id, fingerprint }))
    .executeTakeFirstOrThrow(() => conflict('A different submission already has this id.'));
}

async function attachAll(
  context: CallerContext,
  { id, attachments }: Submission,
  images: ReadonlyMap<string, string>,
): Promise<void> {
  const keys = [...attachments, ...images.values()];
  const files = await attachFiles(context, submissionFiles, id, keys);
  for (const [field, fileKey] of images) {
    if (!files.some(({ key, type }) => key === fileKey && IMAGE_TYPES.includes(type))) {
      throw invalid({ [`values.${field}`]: 'Give a JPEG, PNG or WebP image.' });
    }
  }
}

/** Checks and calculates the answers with their own template version, and stores them once. */
export async function acceptSubmission(
  context: CallerContext,
  write: SubmissionWrite,
): Promise<Submission> {
  const { caller, now } = context;
  const published = await publishedForm(context, write.templateId, write.templateVersion);
  if (!published) throw invalid({ templateVersion: 'There is no such form, or no such version.' });
  const { form, title } = published;
  const { values, problems } = checkAnswers(form, write);
  if (problems) throw invalid(problems);

  const submittedAt = capAt(write.submittedAt ?? now, now);
  const submission: Submission = {
    id: write.id,
    templateId: write.templateId,
    templateVersion: write.templateVersion,
    title,
    userId: caller.id,
    assetId: write.assetId,
    siteId: await siteOf(context, write),
    state: 'synced',
    values,
    attachments: [...new Set(write.attachments)],
    createdAt: capAt(write.createdAt, submittedAt),
    submittedAt,
    receivedAt: now,
  };
  const defaults = rememberedAnswers(form, values);
  const images = imagesIn(form, values);
  const fingerprint = fingerprintOf(submission, write);
  if (images.size + write.attachments.length === 0) {
    return storeOnce(context, submission, fingerprint, defaults);
  }
  return inTransaction(context, async (tx) => {
    const stored = await storeOnce(tx, submission, fingerprint, defaults);
    await attachAll(tx, submission, images);
    return stored;
  });
}
