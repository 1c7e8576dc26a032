import { useCallback, useContext, useRef, useState } from 'react';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { ThemeContext, useTheme } from '../theme/ThemeContext';
import { ConfirmContext } from './contexts';
import { Sheet } from './Sheet';

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel, destructive })`, which resolves
 * to true when the user confirms and to false when the sheet closes in any other way.
 */
export function useConfirm() {
  const requestConfirmation = useContext(ConfirmContext);
  // The provider is above any `DarkThemeScope`, so the caller passes its own theme.
  const theme = useTheme();
  return useCallback(
    (options) => requestConfirmation(options, theme),
    [requestConfirmation, theme],
  );
}

export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);
  // Separate from `request`, because the sheet keeps its theme during the exit animation.
  const [theme, setTheme] = useState(useTheme());
  const resolveRef = useRef(null);

  const confirm = useCallback((options, callerTheme) => {
    // A new request replaces a pending one, whose caller must not wait forever.
    resolveRef.current?.(false);
    setRequest(options);
    setTheme(callerTheme);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function settleRequest(isConfirmed) {
    resolveRef.current(isConfirmed);
    setRequest(null);
  }

  const {
    title,
    message,
    confirmLabel = 'Confirm',
    cancelLabel = 'Cancel',
    destructive = false,
  } = request ?? {};

  return (
    <ConfirmContext value={confirm}>
      {children}
      <ThemeContext value={theme}>
        <Sheet
          isOpen={request !== null}
          onClose={() => settleRequest(false)}
          title={title}
          footer={
            <>
              <Button
                label={confirmLabel}
                variant={destructive ? 'danger' : 'primary'}
                onPress={() => settleRequest(true)}
              />
              <Button label={cancelLabel} variant="ghost" onPress={() => settleRequest(false)} />
            </>
          }
        >
          {Boolean(message) && (
            <Text variant="bodyLarge" color="textSecondary">
              {message}
            </Text>
          )}
        </Sheet>
      </ThemeContext>
    </ConfirmContext>
  );
}
