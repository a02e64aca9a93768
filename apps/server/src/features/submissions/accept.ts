import { IMAGE_TYPES, type Submission, type SubmissionWrite } from '@safety/contract';
import {
  capAt,
  checkAnswers,
  failedChecks,
  imagesIn,
  rememberedAnswers,
  witnessed,
  type FormValues,
} from '@safety/domain';
import { inTransaction, type CallerContext } from '../../core/context';
import { attachFiles } from '../../core/files/attachments';
import { conflict, invalid } from '../../core/http/refusals';
import { sha256 } from '../../core/tokens';
import { publishedForm } from '../templates';
import { eraseAnonymousSigners } from './erase';
import { followUp } from './follow-up';
import { insertSubmission, type NewSubmission } from './insert';
import { readableSubmissions, submissionFiles } from './queries';
import { assetOf, namesOfSigners, siteOf } from './references';

/** Of what was sent. What the server adds to it, such as times and names, may differ on each arrival. */
function fingerprintOf(userId: string, write: SubmissionWrite, values: FormValues): string {
  const { templateId, templateVersion, assetId, attachments, siteId } = write;
  const files = [...new Set(attachments)];
  return sha256(
    JSON.stringify([userId, templateId, templateVersion, assetId, values, files, siteId]),
  );
}

function readRepeat(context: CallerContext, id: string, fingerprint: string): Promise<Submission> {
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
  const names = await namesOfSigners(context, form, values);
  const submission: NewSubmission = {
    id: write.id,
    templateId: write.templateId,
    templateVersion: write.templateVersion,
    title,
    userId: caller.id,
    assetId: await assetOf(context, write),
    siteId: await siteOf(context, write),
    state: 'synced',
    values: witnessed(form, values, { collectedBy: caller.id, until: submittedAt, names }),
    signerIds: [...names.keys()],
    attachments: [...new Set(write.attachments)],
    createdAt: capAt(write.createdAt, submittedAt),
    submittedAt,
    receivedAt: now,
  };
  const defaults = rememberedAnswers(form, values);
  const images = imagesIn(form, values);
  const fingerprint = fingerprintOf(caller.id, write, values);
  const failures = failedChecks(form, values);
  async function store(tx: CallerContext): Promise<Submission> {
    const isNew = await insertSubmission(tx, submission, fingerprint, defaults);
    const stored = isNew ? submission : await readRepeat(tx, submission.id, fingerprint);
    await attachAll(tx, submission, images);
    if (isNew) await followUp(tx, submission, failures);
    await eraseAnonymousSigners(tx, submission);
    return stored;
  }
  const isOneStatement = images.size + write.attachments.length + failures.length === 0;
  return isOneStatement ? store(context) : inTransaction(context, store);
}
