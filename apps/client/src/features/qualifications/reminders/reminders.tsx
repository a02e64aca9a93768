export const Reminders = (): null => null;
