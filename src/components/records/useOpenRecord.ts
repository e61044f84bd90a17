import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a stable function that pushes a record's detail, so that Back retraces references. */
export function useOpenRecord(): (recordId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    recordId => navigation.dispatch(StackActions.push('RecordDetail', { recordId })),
    [navigation],
  );
}
