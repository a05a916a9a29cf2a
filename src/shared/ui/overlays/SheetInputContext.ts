import { createContext, type RefObject } from 'react';
import type { View } from 'react-native';

/** A ref to the text box that has the focus in a sheet. Null outside a sheet. */
export const SheetInputContext = createContext<RefObject<View | null> | null>(null);
