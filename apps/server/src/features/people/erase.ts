import type { Feature } from '../../core/feature';
import { eraseAttachments } from '../../core/files/erase-files';
import { scrubHistory } from '../../core/history';
import { changePerson } from './changes';
import { photoFiles } from './photos';
import { leaveTeams } from './teams';

export const ANONYMOUS_NAME = 'Former employee';

const NO_CONTACT = { email: null, phone: null, photoKey: null };

/** In a small company a job title or a site is enough to tell who is meant. */
const NO_IDENTITY = {
  ...NO_CONTACT,
  name: ANONYMOUS_NAME,
  employeeNumber: null,
  jobTitle: null,
  siteId: null,
  anonymous: true,
} as const;

export const erase: Feature['erase'] = {
  // Deactivation, which comes first, has already taken away the teams that they supervised.
  teams: 'kept',
  teamMembers: (context, { userId }) => leaveTeams(context, userId),
  async users(context, { userId, records }) {
    const blanks = records === 'anonymous' ? NO_IDENTITY : NO_CONTACT;
    await changePerson(context, userId, blanks);
    await scrubHistory(context, { subjectId: userId, kind: 'user' }, Object.keys(blanks));
    await eraseAttachments(context, photoFiles, [userId]);
  },
};
