export { LoneWorkerScreen as default } from '../../../features/lone-worker/worker/lone-worker-screen';
