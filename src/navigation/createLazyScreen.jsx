import { lazy, Suspense } from 'react';
import { Screen } from '../design-system';

const BLANK_SCREEN = <Screen />;

/**
 * Returns a screen whose code the portal downloads when it first opens. `fallback` shows until
 * then: pass only the skeleton that the screen itself starts with, since another one would flash.
 */
export function createLazyScreen(loadComponent, fallback = BLANK_SCREEN) {
  const LoadedScreen = lazy(async () => ({ default: await loadComponent() }));

  return function LazyScreen(props) {
    return (
      <Suspense fallback={fallback}>
        <LoadedScreen {...props} />
      </Suspense>
    );
  };
}
