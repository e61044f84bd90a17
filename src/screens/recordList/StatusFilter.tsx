import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Agenda } from '../../api/generated';
import {
  Button,
  Card,
  Chip,
  Icon,
  Sheet,
  Text,
  Touchable,
  useDisclosure,
} from '../../components/ui';
import { sizes, spacing } from '../../theme';
import { getStatusLabel } from '../../utils/recordFields';

interface StatusFilterProps {
  agenda: Agenda;
  value: string[];
  onChange: (statuses: string[]) => void;
}

export function StatusFilter({ agenda, value, onChange }: StatusFilterProps): ReactElement {
  const { t } = useTranslation('records');
  const sheet = useDisclosure();
  const [firstStatus, ...otherStatuses] = value;
  const labelSuffix = otherStatuses.length > 0 ? ` +${otherStatuses.length}` : '';

  function toggleStatus(status: string): void {
    onChange(
      value.includes(status) ? value.filter(selected => selected !== status) : [...value, status],
    );
  }

  return (
    <>
      <Chip
        label={firstStatus ? getStatusLabel(agenda, firstStatus) + labelSuffix : t('status')}
        isSelected={value.length > 0}
        hasMenu
        onPress={sheet.open}
        onClear={() => onChange([])}
      />
      <Sheet isOpen={sheet.isOpen} title={t('status')} onClose={sheet.close}>
        <Card>
          {agenda.statuses.map(status => {
            const isChecked = value.includes(status.value);
            return (
              <Touchable
                key={status.value}
                role="checkbox"
                aria-label={status.label}
                aria-checked={isChecked}
                feedback="highlight"
                style={styles.option}
                onPress={() => toggleStatus(status.value)}
              >
                <Icon name="ellipse" size={12} color={status.color} />
                <Text style={styles.label}>{status.label}</Text>
                <Icon
                  name={isChecked ? 'checkbox' : 'square-outline'}
                  size={24}
                  color={isChecked ? 'link' : 'textMuted'}
                />
              </Touchable>
            );
          })}
        </Card>
        <Button label={t('filters.showRecords')} onPress={sheet.close} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
