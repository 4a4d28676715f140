import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Counts the calling sheet as open while `isOpen`. */
export function useSheetRegistration(isOpen: boolean): void {
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);
  if (!setOpenSheetCount) throw new Error('Sheet requires a UiProvider ancestor.');
  useEffect(() => {
    if (!isOpen) return undefined;
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}

/** Hosts sheets above `children`, and hides `children` from screen readers, because `View` ignores `aria-modal`. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <View
          accessibilityElementsHidden={openSheetCount > 0}
          importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </SetOpenSheetCountContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
