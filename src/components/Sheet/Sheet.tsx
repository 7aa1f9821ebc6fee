import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { SheetPlacement } from '../SheetHost';
import { SheetPanel, type SheetPanelProps } from '../SheetPanel';

/**
 * Open for as long as it is mounted. `SheetHost` draws its children, outside any navigator and a
 * render later, so a text field's state belongs in a component inside the sheet.
 */
export function Sheet(props: SheetPanelProps): null {
  const id = useId();
  const place = useContext(SheetPlacement);
  useLayoutEffect(() => {
    place(id, { content: <SheetPanel {...props} />, onClose: () => props.onClose() });
  }, [id, place, props]);
  useLayoutEffect(() => {
    // The host makes room only for a keyboard that opens after it, so an open one would cover this.
    Keyboard.dismiss();
    return () => place(id, null);
  }, [id, place]);
  return null;
}
