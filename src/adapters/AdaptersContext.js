import { createContext, createElement, useContext } from 'react';

const AdaptersContext = createContext(null);

/** Provides the device adapters that the entry point (index.js, web/ or dev/) passed in. */
export function AdaptersProvider({ adapters, children }) {
  return createElement(AdaptersContext, { value: adapters }, children);
}

export function useAdapters() {
  const adapters = useContext(AdaptersContext);
  if (!adapters) {
    throw new Error('useAdapters must be called inside an AdaptersProvider');
  }
  return adapters;
}
