import { createContext, use } from 'react';

import type { Services } from '../services';

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs the App above it.');
  return services;
}
