import {
  createContext,
  Fragment,
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { styles } from './SheetHost.styles';

interface HostedSheet {
  content: ReactNode;
  onClose(): void;
}

/** Shows or updates the sheet with this id; null takes it away. */
type PlaceSheet = (id: string, sheet: HostedSheet | null) => void;

export const SheetPlacement = createContext<PlaceSheet>(() => {
  throw new Error('A Sheet needs a SheetHost above it');
});

/** Keeps sheets back while a screen of the system's is up, over which iOS would drop them. */
export const SheetHold = createContext<(isHeld: boolean) => void>(() => {
  throw new Error('Holding sheets back needs a SheetHost');
});

interface SheetHostProps {
  /** Drawn above everything. A Modal is a window of its own, so this moves into an open one. */
  topmost: ReactNode;
  children: ReactNode;
}

/**
 * Draws the newest open sheet in the app's only Modal. iOS drops a Modal that opens while another
 * is up or closing, and the player may need to speak up at any moment.
 */
export function SheetHost({ topmost, children }: SheetHostProps): ReactElement {
  const [sheets, setSheets] = useState(new Map<string, HostedSheet>());
  const [isHeld, setIsHeld] = useState(false);
  const place = useCallback<PlaceSheet>((id, sheet) => {
    setSheets((current) => {
      const next = new Map(current);
      if (sheet) next.set(id, sheet);
      else next.delete(id);
      return next;
    });
  }, []);

  const [newestId, newest] = Array.from(sheets).at(-1) ?? [];
  return (
    <SheetPlacement value={place}>
      <SheetHold value={setIsHeld}>{children}</SheetHold>
      {newest && !isHeld ? (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          onRequestClose={newest.onClose}
        >
          <GestureHandlerRootView>
            <Pressable aria-hidden tabIndex={-1} onPress={newest.onClose} style={styles.scrim} />
            <KeyboardAvoidingView behavior="padding" style={styles.stage}>
              <Fragment key={newestId}>{newest.content}</Fragment>
            </KeyboardAvoidingView>
            {topmost}
          </GestureHandlerRootView>
        </Modal>
      ) : (
        topmost
      )}
    </SheetPlacement>
  );
}
