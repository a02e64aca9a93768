export { CheckInDue, WorkAloneLink } from './worker/check-in-due';
export { LoneWorkerBar } from './worker/lone-worker-bar';
export { MonitorProvider } from './worker/monitor';
