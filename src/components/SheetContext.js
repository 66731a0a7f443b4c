import {createContext} from 'react';

/** True inside a Sheet, whose inputs and scroll views must register with it. */
export const SheetContext = createContext(false);
