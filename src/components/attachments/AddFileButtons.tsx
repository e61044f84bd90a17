import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import type { FileTarget } from '../../types/files';
import { Icon, Spinner, Text, Touchable } from '../ui';
import { useAddPickedFiles } from './useAddPickedFiles';

interface AddFileButtonsProps {
  target: FileTarget;
  /** The size and direction of each button. */
  buttonStyle: StyleProp<ViewStyle>;
}

export function AddFileButtons({ target, buttonStyle }: AddFileButtonsProps): ReactElement {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const navigation = useNavigation();
  const { addPickedFiles, isAdding } = useAddPickedFiles();
  return (
    <>
      <Touchable
        style={[styles.button, buttonStyle]}
        onPress={() => navigation.navigate('Camera', { target })}
      >
        <Icon name="camera-outline" size={22} color="link" />
        <Text variant="label" color="link" align="center">
          {t('addPhoto')}
        </Text>
      </Touchable>
      <Touchable
        style={[styles.button, buttonStyle]}
        disabled={isAdding}
        onPress={() => addPickedFiles(target)}
      >
        {isAdding ? <Spinner color="link" /> : <Icon name="attach" size={22} color="link" />}
        <Text variant="label" color="link" align="center">
          {t('addFile')}
        </Text>
      </Touchable>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: spacing.xs,
    columnGap: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radii.card,
  },
}));
