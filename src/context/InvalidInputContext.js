import { createContext } from 'react';

/** Holds a form's ref. While an input has invalid text, its current value is { showError }. */
export const InvalidInputContext = createContext(null);
