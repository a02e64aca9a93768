export * from './check-answers';
export * from './compile';
export * from './defaults';
export * from './field';
export { formatNumber, type DecimalMark } from './numbers';
export * from './sheet';
