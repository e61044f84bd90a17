import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import type { DisplayedRecord } from '../../types/records';

/** Opens the resolver once when `record` enters the conflict state while its screen is open. */
export function useOpenResolverOnConflict({ id, syncState }: DisplayedRecord): void {
  const navigation = useNavigation();
  const hasConflict = syncState === 'conflict';
  const hadConflictRef = useRef(hasConflict);

  // A focus effect defers the navigation while another screen, such as the form, covers this one.
  useFocusEffect(
    useCallback(() => {
      if (hasConflict && !hadConflictRef.current) {
        navigation.navigate('ConflictResolver', { recordId: id });
      }
      hadConflictRef.current = hasConflict;
    }, [hasConflict, id, navigation]),
  );
}
