import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, MenuRow, Section, SwitchRow } from '../../components/ui';
import { PHOTO_PRESETS } from '../../config/files';
import { APPEARANCES, PHOTO_QUALITIES } from '../../config/settings';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { useStorageUsage } from '../../hooks/useStorageUsage';
import { SettingRow } from './SettingRow';

// Never translated, so that users can find their own language from any other.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'cs', label: 'Čeština' },
] as const;

export function SettingsSection(): ReactElement {
  const { t } = useTranslation('more');
  const navigation = useNavigation();
  const { formatFileSize } = useFormatters();
  const { settings, updateSettings } = useSettings();
  const storageBytes = useStorageUsage().data?.totalBytes;

  const photoQualityOptions = PHOTO_QUALITIES.map(value => ({
    value,
    label: t(`photoQualities.${value}.label`),
    description: t(`photoQualities.${value}.description`, {
      pixels: PHOTO_PRESETS[value].maxEdgePixels,
    }),
  }));

  return (
    <Section title={t('settings.title')}>
      <Card>
        <SwitchRow
          icon="wifi"
          label={t('settings.wifiOnly')}
          value={settings.isWifiOnly}
          onChange={isWifiOnly => updateSettings({ isWifiOnly })}
        />
        <SettingRow
          icon="image-outline"
          label={t('settings.photoQuality')}
          options={photoQualityOptions}
          value={settings.photoQuality}
          onChange={photoQuality => updateSettings({ photoQuality })}
        />
        <SettingRow
          icon="contrast-outline"
          label={t('settings.appearance')}
          options={APPEARANCES.map(value => ({ value, label: t(`appearances.${value}`) }))}
          value={settings.appearance}
          onChange={appearance => updateSettings({ appearance })}
        />
        <SettingRow
          icon="language-outline"
          label={t('settings.language')}
          options={[{ value: 'system', label: t('systemLanguage') }, ...LANGUAGE_OPTIONS]}
          value={settings.language}
          onChange={language => updateSettings({ language })}
        />
        <MenuRow
          icon="archive-outline"
          label={t('settings.storage')}
          value={storageBytes === undefined ? undefined : formatFileSize(storageBytes)}
          onPress={() => navigation.navigate('Storage')}
        />
      </Card>
    </Section>
  );
}
