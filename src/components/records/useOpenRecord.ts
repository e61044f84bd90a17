import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a stable function that pushes a record's detail, so that Back retraces references. */
export function useOpenRecord(): (recordId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    recordId => {
      // The second tap of a double tap finds the screen already covered.
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.push('RecordDetail', { recordId }));
      }
    },
    [navigation],
  );
}
