import { useTranslation } from 'react-i18next';
import { roundDistance } from '../../utils/geography';

/** Returns a function that formats metres as "8 m" or "1.4 km". */
export function useDistanceFormatter(): (distanceM: number) => string {
  const { t } = useTranslation('gps');
  return distanceM => {
    const { value, unit } = roundDistance(distanceM);
    return t(`distance.${unit}`, { value });
  };
}
