import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../../core/services';
import type { Settings } from '../../core/settings/settings';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('No services were provided');
  return services;
}

export const useSettings = <T>(select: (settings: Settings) => T): T => useStore(useServices().settings, select);

/** A hook for a service that only one feature needs. It is made on first use, so its code stays out of start-up. */
export function serviceHook<T>(create: (services: Services) => T): () => T {
  const made = new WeakMap<Services, T>();
  function serviceFor(services: Services): T {
    if (!made.has(services)) made.set(services, create(services));
    return made.get(services) as T;
  }
  return function useService() {
    return serviceFor(useServices());
  };
}
