import { FORKLIFT_CHECK } from './forklift-check';
import { HAZARD_ASSESSMENT } from './hazard-assessment';
import { INCIDENT_REPORT } from './incident-report';
import { LADDER_INSPECTION } from './ladder-inspection';
import { TOOLBOX_TALK } from './toolbox-talk';

export const STARTERS = [
  HAZARD_ASSESSMENT,
  TOOLBOX_TALK,
  FORKLIFT_CHECK,
  LADDER_INSPECTION,
  INCIDENT_REPORT,
];
