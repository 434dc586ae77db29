import type { Service } from '@noria/core/service'
import { createContext, use } from 'react'
import type { Device } from '../device'

export type AppDependencies = { service: Service; device: Device }

export const DependenciesContext = createContext<AppDependencies | undefined>(undefined)

function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext)
  if (!dependencies) throw new Error('DependenciesContext has no provider')
  return dependencies
}

export function useService(): Service {
  return useDependencies().service
}

export function useDevice(): Device {
  return useDependencies().device
}
