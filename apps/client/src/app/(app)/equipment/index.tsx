export { AssetList as default } from '../../../features/assets/asset-list';
