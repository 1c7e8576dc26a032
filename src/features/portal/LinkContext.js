import { createContext } from 'react';

/** `{ isSignedIn, openMain }` for the screens that a link opens, and null for all others. */
export const LinkContext = createContext(null);
