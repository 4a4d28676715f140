import { Portal } from '@gorhom/portal';
import { useEffect, useId, useState } from 'react';
import { Keyboard } from 'react-native';

import { SHEET_ANIMATION_DURATION_MS, SheetPanel, type SheetProps } from './SheetPanel';
import { useSheetRegistration } from './SheetProvider';

/**
 * A modal bottom sheet, rendered in `UiProvider` above the navigator. `children` mount on each opening and
 * have no navigation context.
 */
export function Sheet(props: SheetProps) {
  const { isOpen } = props;
  const id = useId();
  useSheetRegistration(isOpen);

  // The last props of the open sheet stay rendered during the closing animation, because the caller
  // usually clears the displayed data in the same update that closes the sheet.
  const [retainedProps, setRetainedProps] = useState<SheetProps | null>(null);
  if (isOpen && retainedProps !== props) setRetainedProps(props);

  const [wasOpen, setWasOpen] = useState(isOpen);
  const [openingCount, setOpeningCount] = useState(0);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setOpeningCount(openingCount + 1);
  }

  const isClosing = !isOpen && retainedProps !== null;
  useEffect(() => {
    if (!isClosing) return undefined;
    const timeoutId = setTimeout(() => setRetainedProps(null), SHEET_ANIMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isClosing]);

  useEffect(() => {
    if (!isOpen) return undefined;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isOpen]);

  if (!retainedProps) return null;
  // The portal host renders its nodes without keys, so a closed panel would otherwise be reused for the next sheet.
  return (
    <Portal key={openingCount}>
      <SheetPanel key={`${id}-${openingCount}`} {...retainedProps} isOpen={isOpen} />
    </Portal>
  );
}
