import {createContext, use} from 'react';

export const ServicesContext = createContext(null);

/** After sign-in, the result includes the user's own services. */
export function useServices() {
  return use(ServicesContext);
}
