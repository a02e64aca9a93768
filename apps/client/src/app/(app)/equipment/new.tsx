export { NewAsset as default } from '../../../features/assets/asset-editor';
