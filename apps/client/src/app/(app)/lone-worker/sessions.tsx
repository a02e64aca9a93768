export { SessionBoard as default } from '../../../features/lone-worker/responder/session-board';
