export { PlayScreen as default } from '../../../../features/training/player/play-screen';
