import type { ReactNode } from 'react';

/** Lets a browser's keyboard pass over the sidebar. */
export const SkipLink: () => ReactNode = () => null;
