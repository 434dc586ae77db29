import type { NoriaError } from '@noria/core/lib/error'
import type { ActivityEntry } from '@noria/core/records/activity'
import type { Endpoint } from '@noria/core/records/endpoint'
import type { Settings } from '@noria/core/records/settings'
import { useEffect } from 'react'
import useSWR, { type SWRResponse, useSWRConfig } from 'swr'
import { useService } from './useService'

const RECORD_NAMES = ['endpoints', 'activity', 'settings'] as const

export type RecordName = (typeof RECORD_NAMES)[number]

/** Mounted once. It reloads a record after each write, whether a screen or a shortcut made it. */
export function useRecordSync(): void {
  const service = useService()
  const { mutate } = useSWRConfig()
  useEffect(() => {
    const subscriptions = RECORD_NAMES.map((name) =>
      service[name].addListener(() => void mutate(name)),
    )
    return () => subscriptions.forEach((unsubscribe) => unsubscribe())
  }, [service, mutate])
}

export function useEndpoints(): SWRResponse<Endpoint[], NoriaError> {
  return useSWR('endpoints', useService().endpoints.listEndpoints)
}

export function useActivity(): SWRResponse<ActivityEntry[], NoriaError> {
  return useSWR('activity', useService().activity.listEntries)
}

export function useSettings(): SWRResponse<Settings, NoriaError> {
  return useSWR('settings', useService().settings.getSettings)
}

/** The endpoint that the Browser last showed, or else the first one. */
export function useBrowserEndpoint(): Endpoint | undefined {
  const { data: endpoints = [] } = useEndpoints()
  const { data: settings } = useSettings()
  return endpoints.find(({ id }) => id === settings?.browserEndpointId) ?? endpoints[0]
}
