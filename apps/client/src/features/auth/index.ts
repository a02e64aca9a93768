export { Sessions } from './sessions';
export { SessionsProvider, SignedIn } from './sessions-context';
