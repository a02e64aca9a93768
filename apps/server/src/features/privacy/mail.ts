import { id, type DeletionRequest, type KeptRecords, type User } from '@safety/contract';
import type { Sentence } from '@safety/language';
import { z } from 'zod';
import type { OrgContext } from '../../core/context';
import { job } from '../../core/jobs';
import { findRecipient, letterTo } from '../../core/letters';

export const requestMailJob = job(
  'mail-deletion-request',
  z.object({ adminId: id, requestId: id }),
  async (services, { adminId, requestId }) => {
    const admin = await findRecipient(services, adminId);
    if (admin?.role !== 'admin') return;
    // It names nobody, since an erasure cannot reach an admin's mailbox.
    const letter = letterTo(admin, (t) => ({
      subject: t('A deletion request is waiting'),
      paragraphs: [
        t(
          'Someone in your organization has asked for their data to be deleted. An admin must decide:',
        ),
        `${services.settings.PUBLIC_URL}/organization/deletion-requests?id=${requestId}`,
      ],
    }));
    await services.mailer.send(letter);
  },
);

export async function tellAdmins(context: OrgContext, requestId: string): Promise<void> {
  const { db, orgId, actorId } = context;
  const admins = await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ orgId, role: 'admin', active: true }))
    .where('id', '!=', actorId)
    .execute();
  for (const admin of admins)
    await requestMailJob.enqueue(context, { adminId: admin.id, requestId });
}

/** The job holds the whole mail: by the time it runs, the address is nowhere else. */
export const decisionMailJob = job(
  'mail-deletion-decision',
  z.object({
    to: z.object({ name: z.string(), address: z.string() }),
    subject: z.string(),
    text: z.string(),
  }),
  ({ mailer }, mail) => mailer.send(mail),
);

const APPROVED = '{{organization}} approved your request. Your account is closed.';
const DECLINED = '{{organization}} declined your request, and nothing was erased. The reason:';
const ERASED =
  'Erased, from the history too: your e-mail address, phone number, photo, password, multi-factor sign-in and any recorded locations.';

const OUTCOMES: Record<KeptRecords, Sentence[]> = {
  named: [
    ERASED,
    'Kept under your name: your training and signed safety records, with your job title, site and employee number.',
  ],
  anonymous: [
    ERASED,
    'Also erased: your name, job title, site and employee number, the files of your certificates and the signatures on your forms.',
    'Kept, and shown as those of a former employee: your training and safety records. What was typed or photographed in a form or certificate may still show who you are.',
  ],
};

/** Give it the person as they were before the decision, with their name, address and language. */
export async function tellPerson(
  context: OrgContext,
  { name, email, language }: User,
  { records, answer }: DeletionRequest,
): Promise<void> {
  if (!email) return;
  const { name: organization } = await context.db
    .selectFrom('organizations')
    .select('name')
    .where('id', '=', context.orgId)
    .executeTakeFirstOrThrow();
  const letter = letterTo({ name, email, language, organization }, (t) =>
    records
      ? {
          subject: t('Your deletion request was approved'),
          paragraphs: [t(APPROVED, { organization }), ...OUTCOMES[records].map((one) => t(one))],
        }
      : {
          subject: t('Your deletion request was declined'),
          paragraphs: [t(DECLINED, { organization }), answer],
        },
  );
  await decisionMailJob.enqueue(context, letter);
}
