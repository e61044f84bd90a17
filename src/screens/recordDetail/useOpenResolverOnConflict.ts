import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import type { DisplayedRecord } from '../../types/records';

/**
 * Opens the resolver once when `record` enters the conflict state while its screen is open.
 * `record` is undefined while it loads, and null while it is not cached.
 */
export function useOpenResolverOnConflict(record: DisplayedRecord | null | undefined): void {
  const navigation = useNavigation();
  const wasConflictFreeRef = useRef(false);

  // A focus effect defers the navigation while another screen, such as the form, covers this one.
  useFocusEffect(
    useCallback(() => {
      const hasConflict = record?.syncState === 'conflict';
      if (hasConflict && wasConflictFreeRef.current) {
        navigation.navigate('ConflictResolver', { recordId: record.id });
      }
      wasConflictFreeRef.current = record !== undefined && !hasConflict;
    }, [record, navigation]),
  );
}
