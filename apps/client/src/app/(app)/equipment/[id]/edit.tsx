export { EditAsset as default } from '../../../../features/assets/asset-editor';
