export * from './answer-text';
export * from './check-answers';
export {
  compileForm,
  compilePublished,
  MAX_FIELDS,
  type Compiled,
  type CompiledForm,
} from './compile';
export * from './contents';
export * from './crew';
export * from './defaults';
export { isReservedKey, MAX_COLUMNS } from './definitions';
export * from './field';
export { conditionTests, isNumeric, isRemembered, limitsOf } from './field-rules';
export { decimalMarkOf, formatNumber, readNumber, type DecimalMark } from './numbers';
export { optionsOf } from './options';
export { signerIdentity } from './read-crew';
export { MAX_ROWS } from './readers';
export type { Cell } from './scope';
export * from './sheet';
export { checkOf, choicesOf, isAnswered, rowsOf, sameValue, signersOf, withAnswer } from './values';
