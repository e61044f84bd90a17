import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { FieldDef } from '../../api/generated';
import type { DisplayedRecord } from '../../types/records';
import { locationSchema } from '../../utils/fieldValidation';
import { buildMailtoUrl, buildTelUrl, buildWebUrl, isWebUrl } from '../../utils/links';
import type { IconName } from '../ui';
import { useOpenLink } from './useOpenLink';

interface FieldAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Returns a function that gives the Call, Compose, Web or Map action of a field of `record`. */
export function useFieldAction(record: DisplayedRecord): (field: FieldDef) => FieldAction | null {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const openLink = useOpenLink();

  function getLinkAction(type: string, value: string): FieldAction | null {
    if (type === 'phone') {
      return {
        icon: 'call-outline',
        label: t('actions.call'),
        onPress: () => openLink(buildTelUrl(value)),
      };
    }
    if (type === 'email') {
      return {
        icon: 'mail-outline',
        label: t('actions.compose'),
        onPress: () => openLink(buildMailtoUrl(value, record.title)),
      };
    }
    if (type === 'url' && isWebUrl(value)) {
      return {
        icon: 'globe-outline',
        label: t('actions.web'),
        onPress: () => openLink(buildWebUrl(value)),
      };
    }
    return null;
  }

  return field => {
    const value = record.values[field.key];
    if (field.type === 'location' && locationSchema.safeParse(value).success) {
      return {
        icon: 'location-outline',
        label: t('actions.map'),
        onPress: () =>
          navigation.navigate('RecordMap', { recordId: record.id, fieldKey: field.key }),
      };
    }
    return typeof value === 'string' ? getLinkAction(field.type, value) : null;
  };
}
