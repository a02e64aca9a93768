export { MyTopicsScreen as default } from '../../../features/training/topics';
