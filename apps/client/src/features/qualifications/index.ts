export { useReadinessOf } from './data';
export { MyReadiness } from './my-readiness';
export { PersonReadiness } from './person-readiness';
export { Reminders } from './reminders/reminders';
