import { useCallback, useState } from 'react';

/**
 * State for a sheet about one `subject`, which stays set while the sheet closes. Pass `key` to
 * the sheet, so that its form starts afresh on each opening.
 */
export function useSheetState() {
  const [state, setState] = useState({ subject: null, isOpen: false, key: 0 });
  const open = useCallback(
    (subject) => setState(({ key }) => ({ subject, isOpen: true, key: key + 1 })),
    [],
  );
  const close = useCallback(() => setState((current) => ({ ...current, isOpen: false })), []);
  return { ...state, open, close };
}
