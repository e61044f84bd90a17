import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { containsSearchWords } from '../../utils/searchWords';
import { EmptyState, NoResults } from './EmptyState';
import { Toolbar } from './Layout';
import type { SheetOption } from './OptionRow';
import { SearchField } from './SearchField';
import { SkeletonList } from './Skeleton';

export interface OptionSearchProps {
  /** Lets the owner filter `options`. Without it they are filtered by label, ignoring accents. */
  onSearch?: (searchText: string) => void;
  onEndReached?: () => void;
  emptyMessage?: string;
  /** Replaces the empty state with a skeleton. */
  isLoading?: boolean;
}

interface SearchableOptionsProps<Value> extends OptionSearchProps {
  options: readonly SheetOption<Value>[];
  renderOption: (option: SheetOption<Value>) => ReactElement;
}

export function SearchableOptions<Value>({
  options,
  renderOption,
  onSearch,
  onEndReached,
  emptyMessage,
  isLoading,
}: SearchableOptionsProps<Value>): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const [searchText, setSearchText] = useState('');

  // Also runs on mount, which resets the search that the owner kept from the last opening.
  const reportSearch = useEffectEvent((text: string) => onSearch?.(text));
  useEffect(() => {
    reportSearch(searchText);
  }, [searchText]);

  function renderEmptyState(): ReactElement {
    if (isLoading) {
      return (
        <View style={styles.skeleton}>
          <SkeletonList />
        </View>
      );
    }
    return searchText.trim() ? (
      <NoResults searchText={searchText} />
    ) : (
      <EmptyState icon="list-outline" tone="gray" title={t('noOptions')} message={emptyMessage} />
    );
  }

  return (
    <>
      <Toolbar>
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('search')} />
      </Toolbar>
      <BottomSheetFlatList<SheetOption<Value>>
        data={
          onSearch ? options : options.filter(({ label }) => containsSearchWords(label, searchText))
        }
        keyExtractor={option => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
        ListEmptyComponent={renderEmptyState()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.lg },
});
