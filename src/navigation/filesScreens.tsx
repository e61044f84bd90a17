import { CameraScreen } from '../screens/camera/CameraScreen';
import { DocumentDetailScreen } from '../screens/documents/DocumentDetailScreen';
import { FileViewerScreen } from '../screens/fileViewer/FileViewerScreen';
import { StorageScreen } from '../screens/storage/StorageScreen';
import { edgeSwipeOptions, formScreenOptions, RootStack } from './RootStack';

export const filesScreens = (
  <>
    <RootStack.Screen name="Camera" component={CameraScreen} options={formScreenOptions} />
    <RootStack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
    <RootStack.Screen name="FileViewer" component={FileViewerScreen} options={edgeSwipeOptions} />
    <RootStack.Screen name="Storage" component={StorageScreen} />
  </>
);
