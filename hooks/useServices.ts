import { createContext } from 'react';
import type { PlatformComponents } from '../adapters/types';
import type { Services } from '../services/createServices';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<Services | null>(null);
export const PlatformComponentsContext = createContext<PlatformComponents | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function usePlatformComponents(): PlatformComponents {
  return useRequiredContext(PlatformComponentsContext, 'PlatformComponentsContext');
}
