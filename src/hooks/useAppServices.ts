import type { AppServices } from '../services/appServices';
import { useAppRuntime } from './useAppRuntime';

export function useAppServices(): AppServices {
  return useAppRuntime().services;
}
