import { Fragment, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Folder } from '../../api/generated';
import { Button, Icon, Text } from '../../components/ui';
import { spacing } from '../../theme';

interface BreadcrumbsProps {
  /** Ends with the open folder. */
  path: Folder[];
  onOpenFolder: (folderId: string | null) => void;
}

export function Breadcrumbs({ path, onOpenFolder }: BreadcrumbsProps): ReactElement {
  const { t } = useTranslation('documents');
  const scrollRef = useRef<ScrollView>(null);
  const ancestors = [{ id: null, name: t('allFolders') }, ...path.slice(0, -1)];
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
    >
      {ancestors.map(({ id, name }) => (
        <Fragment key={id}>
          <Button variant="link" label={name} onPress={() => onOpenFolder(id)} />
          <Icon name="chevron-forward" size={14} />
        </Fragment>
      ))}
      <Text role="heading" variant="label" style={styles.openFolder}>
        {path.at(-1)?.name}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets overlap the toolbar's spacing instead of adding to it.
  scrollView: { marginVertical: -spacing.md },
  content: { alignItems: 'center', gap: spacing.xxs },
  openFolder: { paddingHorizontal: spacing.xs },
});
