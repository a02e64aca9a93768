import type { Feature } from '../../core/feature';
import { eraseAttachments } from '../../core/files/erase-files';
import { scrubHistory } from '../../core/history';
import { changePerson } from './changes';
import { photoFiles } from './photos';
import { setTeamsOf } from './teams';

const NO_CONTACT = { email: null, phone: null, photoKey: null };

/** In a small company a job title, a site or a language is enough to tell who is meant. */
const NO_IDENTITY = {
  ...NO_CONTACT,
  employeeNumber: null,
  jobTitle: null,
  siteId: null,
  language: 'en',
  languageChosen: false,
  anonymous: true,
} as const;

export const erase: Feature['erase'] = {
  // Deactivation, which comes first, has already taken away the teams that they supervised.
  teams: 'kept',
  teamMembers: (context, { userId }) => setTeamsOf(context, userId, []),
  async users(context, { userId, records, anonymousName: name }) {
    const blanks = records === 'anonymous' ? { ...NO_IDENTITY, name } : NO_CONTACT;
    await changePerson(context, userId, blanks);
    await scrubHistory(context, { subjectId: userId, kind: 'user' }, Object.keys(blanks));
    await eraseAttachments(context, photoFiles, [userId]);
  },
};
