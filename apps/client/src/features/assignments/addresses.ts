export const ASSIGNMENTS = '/assignments';
export const DUE = '/assignments/due';
