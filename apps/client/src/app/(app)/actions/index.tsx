export { ActionList as default } from '../../../features/actions/screens/action-list';
