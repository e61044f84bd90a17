import { RecordMapScreen } from '../screens/map/RecordMapScreen';
import { AssetTransferScreen } from '../screens/transfer/AssetTransferScreen';
import { StoppedTransferScreen } from '../screens/transfer/StoppedTransferScreen';
import { edgeSwipeOptions, formScreenOptions, RootStack } from './RootStack';

export const fieldScreens = (
  <>
    <RootStack.Screen
      name="AssetTransfer"
      component={AssetTransferScreen}
      options={formScreenOptions}
    />
    <RootStack.Screen
      name="StoppedTransfer"
      component={StoppedTransferScreen}
      options={formScreenOptions}
    />
    <RootStack.Screen name="RecordMap" component={RecordMapScreen} options={edgeSwipeOptions} />
  </>
);
