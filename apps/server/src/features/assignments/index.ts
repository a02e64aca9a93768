import type { Feature } from '../../core/feature';
import { assignedFormSource } from './feed';
import { routes } from './routes';
import { followPerson, followRetirement, followTeam } from './stints';

export const assignments: Feature = {
  routes,
  feeds: [assignedFormSource],
  onPersonChanged: followPerson,
  onTeamChanged: followTeam,
  onRetirementChanged: followRetirement,
  // Deactivation, which comes first, has already ended the person's stints.
  erase: { assignments: 'kept', assignmentStints: 'kept', formCredits: 'kept' },
};
