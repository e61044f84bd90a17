import { TaskDetailScreen } from '../screens/taskDetail/TaskDetailScreen';
import { RootStack } from './RootStack';

export const workflowScreens = <RootStack.Screen name="TaskDetail" component={TaskDetailScreen} />;
