import * as contract from '@safety/contract';

export const cases = Object.values(
  import.meta.glob('./**/*.access.ts', { eager: true, import: 'cases' }),
).flat();
export const endpoints = Object.values(contract).filter((value) => value?.method && value.path);
export const nameOf = ({ method, path }) => `${method} ${path}`;
