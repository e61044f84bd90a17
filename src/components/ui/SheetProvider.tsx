import { PortalHost, PortalProvider } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useBackButton } from './useBackButton';

const HasOpenSheetContext = createContext(false);
const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {
  throw new Error('A sheet requires a SheetProvider ancestor');
});

export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <HasOpenSheetContext value={openCount > 0}>
        <PortalProvider shouldAddRootHost={false}>{children}</PortalProvider>
      </HasOpenSheetContext>
    </SetOpenCountContext>
  );
}

/** Renders sheets above `children`, which screen readers skip while a sheet is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const hasOpenSheet = useContext(HasOpenSheetContext);
  return (
    <>
      <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.content}>
        {children}
      </View>
      <PortalHost name="root" />
    </>
  );
}

/** While `isOpen`, calls `onClose` for Android's back button and when the owning screen loses focus. */
export function useModalBehavior(isOpen: boolean, onClose: () => void): void {
  const setOpenCount = useContext(SetOpenCountContext);
  // Undefined for a sheet outside any screen, such as a confirmation.
  const navigation = useContext(NavigationContext);
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    Keyboard.dismiss();
    setOpenCount(count => count + 1);
    return () => setOpenCount(count => count - 1);
  }, [isOpen, setOpenCount]);

  useEffect(
    () => (isOpen ? navigation?.addListener('blur', () => closeSheet()) : undefined),
    [isOpen, navigation],
  );

  useBackButton(isOpen, onClose);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
