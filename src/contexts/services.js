import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** The looper, library, purchases and ads, and the platform's adapters. */
export const useServices = () => use(ServicesContext);
