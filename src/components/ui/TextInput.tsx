import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentType, ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { createThemedStyles, sizes, spacing, typography, useTheme } from '../../theme';
import { MAX_BODY_FONT_SCALE } from './Text';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a border. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  // A sheet moves above the keyboard only for its own input component.
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = (
    isInSheet ? BottomSheetTextInput : NativeTextInput
  ) as ComponentType<TextInputProps>;
  return (
    <Input
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_BODY_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.link}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: 88,
    maxHeight: 200,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
