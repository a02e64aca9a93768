export const AssignedForms = (): null => null;
