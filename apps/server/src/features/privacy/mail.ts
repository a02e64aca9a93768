import { id, type DeletionRequest } from '@safety/contract';
import { z } from 'zod';
import type { OrgContext } from '../../core/context';
import { job } from '../../core/jobs';

export const requestMailJob = job(
  'mail-deletion-request',
  z.object({ adminId: id, requestId: id }),
  async ({ db, mailer, settings }, { adminId, requestId }) => {
    const admin = await db
      .selectFrom('users')
      .select(['name', 'email'])
      .where((eb) => eb.and({ id: adminId, role: 'admin', active: true }))
      .executeTakeFirst();
    if (!admin?.email) return;
    // It names nobody, since an erasure cannot reach an admin's mailbox.
    await mailer.send({
      to: { name: admin.name, address: admin.email },
      subject: 'A deletion request is waiting',
      text: [
        `Hello ${admin.name},`,
        'Someone in your organization has asked for their data to be deleted. An admin must decide:',
        `${settings.PUBLIC_URL}/organization/deletion-requests?id=${requestId}`,
      ].join('\n\n'),
    });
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

const ERASED =
  'Erased, from the history too: your e-mail address, phone number, photo, password, multi-factor sign-in and any recorded locations.';

const OUTCOMES = {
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

/** `asked` is the request as it was before the decision, with the person's name and address. */
export async function tellPerson(
  context: OrgContext,
  asked: DeletionRequest,
  { records, answer }: DeletionRequest,
): Promise<void> {
  if (!asked.email) return;
  const { name: organization } = await context.db
    .selectFrom('organizations')
    .select('name')
    .where('id', '=', context.orgId)
    .executeTakeFirstOrThrow();
  const paragraphs = records
    ? [`${organization} approved your request. Your account is closed.`, ...OUTCOMES[records]]
    : [`${organization} declined your request, and nothing was erased. The reason:`, answer];
  await decisionMailJob.enqueue(context, {
    to: { name: asked.name, address: asked.email },
    subject: `Your deletion request was ${records ? 'approved' : 'declined'}`,
    text: [`Hello ${asked.name},`, ...paragraphs].join('\n\n'),
  });
}
