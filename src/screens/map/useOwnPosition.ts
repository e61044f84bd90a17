import { useEffect, useState } from 'react';
import { useServices } from '../../context/RuntimeContext';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { isFreshFix } from '../../usecases/capturePosition';
import { type Coordinates, getDistanceM } from '../../utils/geography';

/** Smaller changes are the receiver's noise and would only re-render the map. */
const MIN_MOVEMENT_M = 3;

/** Follows the user's position while `isEnabled` and the screen is visible. */
export function useOwnPosition(isEnabled: boolean): Coordinates | null {
  const { geolocation } = useServices();
  const isWatching = useIsScreenVisible() && isEnabled;
  const [position, setPosition] = useState<Coordinates | null>(null);

  useEffect(() => {
    if (!isWatching) {
      return;
    }
    return geolocation.watchPosition({
      onFix: fix => {
        if (isFreshFix(fix)) {
          setPosition(last => (last && getDistanceM(last, fix) < MIN_MOVEMENT_M ? last : fix));
        }
      },
      onFailure: () => setPosition(null),
    });
  }, [geolocation, isWatching]);

  return position;
}
