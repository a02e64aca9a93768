export * from './qualifications/matrix';
export * from './qualifications/qr';
export * from './qualifications/readiness';
export * from './qualifications/reminders';
export * from './qualifications/requirements';
