import {createContext} from 'react';

/** `registerModal()` reports a mounted ModalLayer, and returns the function that withdraws it. */
export const ModalRegistryContext = createContext(() => {});
