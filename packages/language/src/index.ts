export * from './languages';
export * from './phrases';
export * from './translator';
