import { createContext } from 'react';

/** `{ openSheetIds, registerSheet }`, with the topmost sheet last. */
export const SheetStackContext = createContext(null);

/** `{ title, subtitle, onClose, TextInput }` inside a Sheet, otherwise null. */
export const SheetContext = createContext(null);

export const ConfirmContext = createContext(null);
