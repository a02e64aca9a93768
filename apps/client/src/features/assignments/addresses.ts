export const ASSIGNMENTS = '/assignments';
