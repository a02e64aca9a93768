export const MyActions = (): null => null;
