import BottomSheet, {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import {
  memo,
  useEffect,
  useId,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, useMotionDuration } from '../../theme';
import { IsScrollableContext } from './ScrollContent';
import { SheetHandle, useSheetStyles } from './SheetHandle';
import { useModalBehavior } from './SheetProvider';

export interface SheetControlProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

interface SheetFrameProps extends SheetControlProps {
  /** Otherwise the sheet is as high as its content. */
  isFullHeight?: boolean;
  children: ReactNode;
}

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

// By default the library groups a sheet into one element with an English label, hiding its controls.
const NOT_ACCESSIBLE = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

function SheetBackdrop({ style, animatedIndex }: BottomSheetBackdropProps): ReactElement {
  const { scrim } = useSheetStyles();
  // The index runs from -1 (closed) to 0 (open).
  const opacityStyle = useAnimatedStyle(
    () => ({ opacity: animatedIndex.value + 1 }),
    [animatedIndex],
  );
  return <Animated.View style={[style, scrim, opacityStyle]} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useSheetStyles().surface]} />;
}

/** Keeps the last content during the closing animation, when the owner has already cleared its state. */
const SheetContent = memo(
  ({ children }: { isOpen: boolean; children: ReactNode }) => children,
  (_previousProps, nextProps) => !nextProps.isOpen,
);

function SheetDialog({
  isOpen,
  onClose,
  title,
  isFullHeight,
  children,
}: SheetFrameProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const { top } = useSafeAreaInsets();
  const duration = useMotionDuration('medium');
  const animationConfigs = useMemo(() => ({ duration }), [duration]);

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.forceClose();
    }
  }, [isOpen]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        // On iOS, a tap outside is the only way to hide the keyboard of a multiline input.
        onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        {...NOT_ACCESSIBLE}
        ref={sheetRef}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        enableDynamicSizing={!isFullHeight}
        enablePanDownToClose
        topInset={top + sizes.header}
        keyboardBlurBehavior="restore"
        animationConfigs={animationConfigs}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={isOpen ? onClose : undefined}
      >
        <IsScrollableContext value>
          <SheetContent isOpen={isOpen}>{children}</SheetContent>
        </IsScrollableContext>
      </BottomSheet>
      {/* Absorbs a second tap on the control that closed the sheet. */}
      {!isOpen && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

/** Mounts a new modal sheet on each opening, and unmounts it after the closing animation. */
export function SheetFrame(props: SheetFrameProps): ReactNode {
  const { isOpen, onClose } = props;
  const sheetId = useId();
  const duration = useMotionDuration('medium');
  const [state, setState] = useState({ isOpen, isMounted: isOpen, openingCount: 0 });
  useModalBehavior(isOpen, onClose);

  if (isOpen !== state.isOpen) {
    setState({ isOpen, isMounted: true, openingCount: state.openingCount + (isOpen ? 1 : 0) });
  }

  const isClosing = state.isMounted && !isOpen;
  useEffect(() => {
    if (!isClosing) {
      return;
    }
    const timer = setTimeout(
      () => setState(current => ({ ...current, isMounted: false })),
      duration,
    );
    return () => clearTimeout(timer);
  }, [isClosing, duration]);

  return (
    state.isMounted && (
      <Portal>
        <SheetDialog key={`${sheetId}:${state.openingCount}`} {...props} />
      </Portal>
    )
  );
}
