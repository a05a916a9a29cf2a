import { createContext } from 'react';
import type { View } from 'react-native';

/** Null outside a `FormLayout`. */
export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);
