import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, ScrollView, TextInput, View, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createThemedStyles, spacing } from '../../theme';
import { listContentStyle } from './Layout';

interface ScrollContentProps extends Pick<ScrollViewProps, 'refreshControl'> {
  ref?: Ref<ScrollView>;
  /** Centres content vertically while it is shorter than the screen. */
  isCentered?: boolean;
  /** Lets the end of the content scroll clear of a floating button. */
  hasFloatingButton?: boolean;
  children: ReactNode;
}

interface Viewport {
  offset: number;
  height: number;
}

/** True inside a scroll view, list or sheet, which also provides the side margins. */
export const IsScrollableContext = createContext(false);

/** Reveals the focused input with its error line, which the keyboard or the action bar may cover. */
function scrollToFocusedInput(
  scrollView: ScrollView | null,
  viewport: Viewport,
  isAnimated: boolean,
): void {
  const container = scrollView?.getNativeScrollRef();
  if (!scrollView || !container) {
    return;
  }
  // The callback is not called for an input outside `container`.
  TextInput.State.currentlyFocusedInput()?.measureLayout(
    container,
    (_left, top, _width, height) => {
      const requiredOffset = top + height + spacing.xxl - viewport.height;
      if (requiredOffset > viewport.offset) {
        scrollView.scrollTo({ y: requiredOffset, animated: isAnimated });
      }
    },
  );
}

export function ScrollContent({
  ref,
  refreshControl,
  isCentered,
  hasFloatingButton,
  children,
}: ScrollContentProps): ReactElement {
  const styles = useStyles();
  const isAnimated = !useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportRef = useRef<Viewport>({ offset: 0, height: 0 });
  const [isScrolled, setIsScrolled] = useState(false);
  useImperativeHandle(ref, () => scrollViewRef.current!);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(scrollViewRef.current, viewportRef.current, isAnimated),
    );
    return () => subscription.remove();
  }, [isAnimated]);

  return (
    <>
      {isScrolled && <View style={styles.divider} />}
      <ScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => {
          viewportRef.current.height = nativeEvent.layout.height;
          // On Android the viewport shrinks only after `keyboardDidShow`.
          if (Keyboard.isVisible()) {
            scrollToFocusedInput(scrollViewRef.current, viewportRef.current, isAnimated);
          }
        }}
        onScroll={({ nativeEvent }) => {
          viewportRef.current.offset = nativeEvent.contentOffset.y;
          setIsScrolled(nativeEvent.contentOffset.y > 0);
        }}
        contentContainerStyle={[
          styles.content,
          isCentered && styles.centered,
          hasFloatingButton && listContentStyle,
        ]}
      >
        <IsScrollableContext value>{children}</IsScrollableContext>
      </ScrollView>
    </>
  );
}

/** Wraps `children` in `ScrollContent`, unless an ancestor already scrolls. */
export function Scrollable({ children }: { children: ReactNode }): ReactNode {
  return useContext(IsScrollableContext) ? children : <ScrollContent>{children}</ScrollContent>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { zIndex: 1, height: 1, marginBottom: -1, backgroundColor: colors.border },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  centered: { justifyContent: 'center' },
}));
