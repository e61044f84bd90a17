import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_SEARCH_LENGTH } from '../../config/search';
import { spacing } from '../../theme';
import { useCardStyles } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  trailing?: ReactNode;
}

export function SearchField({ trailing, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { card } = useCardStyles();
  return (
    <View style={[card, styles.field]}>
      <Icon name="search-outline" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          color="textMuted"
          label={t('clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  input: { paddingHorizontal: spacing.sm },
});
