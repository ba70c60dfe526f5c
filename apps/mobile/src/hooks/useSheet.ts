import { useMemo, useRef, useState } from 'react';

export interface SheetController {
  isVisible: boolean;
  openSheet: () => void;
  closeSheet: () => void;
  /** iOS cannot present a picker, a screen or another sheet while a sheet is closing. */
  closeSheetThen: (action: () => void) => void;
  /** Called by the sheet when its native modal has been dismissed. */
  handleHidden: () => void;
}

export function useSheet(): SheetController {
  const [isVisible, setIsVisible] = useState(false);
  const pendingActionRef = useRef<(() => void) | null>(null);
  const actions = useMemo<Omit<SheetController, 'isVisible'>>(
    () => ({
      openSheet: () => setIsVisible(true),
      closeSheet: () => setIsVisible(false),
      closeSheetThen: (action) => {
        pendingActionRef.current = action;
        setIsVisible(false);
      },
      handleHidden: () => {
        const pendingAction = pendingActionRef.current;
        pendingActionRef.current = null;
        pendingAction?.();
      },
    }),
    [],
  );
  return useMemo(() => ({ isVisible, ...actions }), [actions, isVisible]);
}
