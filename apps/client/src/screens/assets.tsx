import { supervisors } from '@safety/contract';
import { onlyFor } from '../core/only-for';
import { ActionList } from '../features/actions/screens/action-list';
import { AssetActions } from '../features/actions/screens/asset-actions';
import { CompletionScreen } from '../features/actions/screens/completion-screen';
import { NewActionScreen } from '../features/actions/screens/new-action-screen';
import { PhotoScreen } from '../features/actions/screens/photo-screen';
import { AssetScreen } from '../features/assets/asset-detail';
import { EditAsset, NewAsset } from '../features/assets/asset-editor';
import { AssetList } from '../features/assets/asset-list';
import { exportAction } from '../features/reports/exports/export-action';

export const assetsScreens = {
  '/actions': () => <ActionList accessory={exportAction('actions')} />,
  '/actions/[id]/complete': CompletionScreen,
  '/actions/files/[fileKey]': PhotoScreen,
  '/actions/new': onlyFor(supervisors, NewActionScreen),
  '/equipment': () => <AssetList Related={AssetActions} accessory={exportAction('assets')} />,
  '/equipment/[id]': () => <AssetScreen Related={AssetActions} />,
  '/equipment/[id]/edit': EditAsset,
  '/equipment/new': NewAsset,
};
