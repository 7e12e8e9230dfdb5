import { createContext, use } from 'react';
import { doNothing } from 'remeda';

/** Closes the enclosing sheet. `onClosed` runs once the sheet is gone. */
export type CloseSheet = (onClosed?: () => void) => void;

/** `null` outside a sheet. */
export const SheetContext = createContext<CloseSheet | null>(null);

export function useCloseSheet(): CloseSheet {
  const closeSheet = use(SheetContext);
  if (closeSheet === null) throw new Error('useCloseSheet requires an enclosing Sheet');
  return closeSheet;
}

/** Reports +1 when a sheet opens and −1 when it closes. */
export const OpenSheetCountContext = createContext<(countChange: number) => void>(doNothing());
