import { ConflictResolverScreen } from '../screens/conflicts/ConflictResolverScreen';
import { RecordDetailScreen } from '../screens/recordDetail/RecordDetailScreen';
import { RecordFormScreen } from '../screens/recordForm/RecordFormScreen';
import { formScreenOptions, RootStack } from './RootStack';

export const recordsScreens = (
  <>
    <RootStack.Screen name="RecordDetail" component={RecordDetailScreen} />
    <RootStack.Screen name="RecordForm" component={RecordFormScreen} options={formScreenOptions} />
    <RootStack.Screen
      name="ConflictResolver"
      component={ConflictResolverScreen}
      options={formScreenOptions}
    />
  </>
);
