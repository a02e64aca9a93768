export { CheckInDue, WorkAloneLink } from './worker/check-in-due';
export { HelpMeanwhile } from './worker/help-meanwhile';
export { LoneWorkerBar } from './worker/lone-worker-bar';
export { MonitorProvider } from './worker/monitor';
