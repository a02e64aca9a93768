export { useDirectory } from './data';
