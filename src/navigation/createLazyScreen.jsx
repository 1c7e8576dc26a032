import { lazy, Suspense } from 'react';
import { DetailSkeleton, Screen } from '../design-system';

const LOADING_SCREEN = (
  <Screen>
    <DetailSkeleton />
  </Screen>
);

/** Returns a screen whose code the portal downloads when it first opens. */
export function createLazyScreen(loadComponent) {
  const LoadedScreen = lazy(async () => ({ default: await loadComponent() }));

  return function LazyScreen(props) {
    return (
      <Suspense fallback={LOADING_SCREEN}>
        <LoadedScreen {...props} />
      </Suspense>
    );
  };
}
