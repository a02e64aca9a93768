export * from './actions/records';
export * from './actions/steps';
