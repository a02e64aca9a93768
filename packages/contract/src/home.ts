import { z } from 'zod';
import { admins, endpoint } from './core/endpoint';
import { done } from './core/schemas';

/** In the order to take them. People are invited last, so that their work is there when they come. */
export const FIRST_STEPS = [
  'people',
  'teams',
  'certificates',
  'procedure',
  'requirements',
  'form',
  'assets',
  'invitations',
] as const;

const firstStepSchema = z.object({ id: z.enum(FIRST_STEPS), done: z.boolean() });
export type FirstStep = z.infer<typeof firstStepSchema>;

export const getFirstSteps = endpoint({
  method: 'GET',
  path: '/org/first-steps',
  summary: 'The steps that set an organization up, and whether its records show each as done',
  access: admins,
  response: z.object({ steps: z.array(firstStepSchema) }),
});

export const closeFirstSteps = endpoint({
  method: 'DELETE',
  path: '/org/first-steps',
  summary: "Take the first steps off every admin's Home, for good",
  access: admins,
  response: done,
});
