import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import {
  check,
  createUser,
  emailAddress,
  label,
  newOrganizationSchema,
  type NewOrganization,
  type User,
} from '@safety/contract';
import { LANGUAGES, type Language } from '@safety/language';
import { z } from 'zod';
import { inTransaction, systemContext, type Services } from '../core/context';
import { inLanguage } from '../core/language';
import { StartupError } from '../core/program';
import { auth, sendInvitation } from '../features/auth';
import { createOrganization } from '../features/organization';
import { addPerson } from '../features/people';

const USAGE = `Usage: npm run admin -- create-org --name N --admin-name N --admin-email E --time-zone Z --plan free|pro
  [--language ${LANGUAGES.join('|')}]`;

const optionsSchema = z.object({
  name: newOrganizationSchema.shape.name,
  'admin-name': label,
  'admin-email': emailAddress,
  'time-zone': newOrganizationSchema.shape.timeZone,
  plan: newOrganizationSchema.shape.plan.default('free'),
  language: createUser.body.shape.language,
});

function readOptions(args: string[]): z.output<typeof optionsSchema> {
  const options = Object.fromEntries(
    Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' } as const]),
  );
  const { value, problems } = check(
    optionsSchema.strict(),
    parseArgs({ args, options, strict: false }).values,
  );
  if (!problems) return value;
  const lines = Object.entries(problems).map(
    ([name, problem]) => `${name && `--${name}: `}${inLanguage.en(problem)}`,
  );
  throw new StartupError([...lines, USAGE].join('\n'));
}

/** Creates an organization and its first admin, and only if the admin's invitation could be mailed. */
export function foundOrganization(
  services: Services,
  organization: NewOrganization,
  person: { name: string; email: string; language?: Language },
): Promise<User> {
  // No server may be running yet to work off a queued mail, so the invitation is sent from here.
  const features = services.features.filter((feature) => feature !== auth);
  const context = systemContext({ ...services, features }, randomUUID());
  return inTransaction(context, async (tx) => {
    await createOrganization(tx, organization);
    const admin = await addPerson(tx, createUser.body.parse({ ...person, role: 'admin' }));
    await sendInvitation(tx, { userId: admin.id }).catch((error: Error) => {
      throw new Error(`The invitation could not be mailed (${error.message}): check SMTP_URL.`);
    });
    return admin;
  });
}

export function createOrg(args: string[]): (services: Services) => Promise<string> {
  const { name, plan, language, ...options } = readOptions(args);
  const admin = { name: options['admin-name'], email: options['admin-email'], language };
  return async (services) => {
    await foundOrganization(services, { name, plan, timeZone: options['time-zone'] }, admin).catch(
      (error: Error) => {
        throw new StartupError(`Nothing was created. ${error.message}`);
      },
    );
    return `Created ${name} and mailed an invitation to ${admin.email}.`;
  };
}
