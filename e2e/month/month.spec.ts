// A safety manager's first month, from an empty organization, by the screens and the mail alone.
// Each chapter goes on from the one before it, so run them together: `playwright test --project month`.
import { test } from './story';
import './1-moving-in';
import './2-a-new-hire';
import './3-hazard-assessment';
import './4-forklift';
import './5-gate-and-course';
import './6-revised-procedure';
import './7-missed-check-in';
import './8-audit';
import './9-leaver';

test.describe.configure({ mode: 'serial' });
