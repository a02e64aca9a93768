export const MyReadiness = (): null => null;
export { Reminders } from './reminders/reminders';
