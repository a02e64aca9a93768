export * from './assets/history';
export * from './assets/register';
export * from './assets/service';
