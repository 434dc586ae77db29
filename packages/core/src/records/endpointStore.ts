import { Mutex } from 'async-mutex'
import * as z from 'zod'
import type { Platform } from '../adapters/platform'
import { NoriaError } from '../lib/error'
import { generateId } from '../lib/id'
import { parseInput } from '../lib/parseInput'
import { type Endpoint, endpointSchema, hasSameConnection, type TestStatus } from './endpoint'
import { createEndpointFormSchema, type EndpointForm } from './endpointForm'
import { createRecordStore, type RecordControls } from './recordStore'

/**
 * The record and the secure store cannot be written atomically. A secret is therefore listed in
 * `pendingSecretRefs` for as long as it may exist with no endpoint that refers to it.
 */
const endpointRecordSchema = z.object({
  endpoints: z.array(endpointSchema),
  pendingSecretRefs: z.array(z.string()),
})

const UNTESTED: TestStatus = { lastTest: 'untested' }

/** `secretKey` is empty if the secure store no longer has it, as on a restored phone. */
export type EndpointWithSecret = Endpoint & { secretKey: string }

type SaveOptions = {
  /** The endpoint to replace. Absent for a new one. */
  endpointId?: string
  /** The result of testing these values before they were saved. */
  testStatus?: TestStatus
}

export type EndpointStore = RecordControls & {
  listEndpoints(): Promise<Endpoint[]>
  getEndpoint(endpointId: string): Promise<Endpoint>
  getEndpointWithSecret(endpointId: string): Promise<EndpointWithSecret>
  saveEndpoint(form: EndpointForm, options?: SaveOptions): Promise<Endpoint>
  setTestStatus(endpointId: string, testStatus: TestStatus): Promise<void>
  deleteEndpoint(endpointId: string): Promise<void>
  /** Finishes the cleanup of an interrupted save or delete. */
  deletePendingSecrets(): Promise<void>
}

export function createEndpointStore({
  storage,
  secrets,
  crypto,
}: Pick<Platform, 'storage' | 'secrets' | 'crypto'>): EndpointStore {
  const record = createRecordStore({
    storage,
    key: 'noria.endpoints',
    schema: endpointRecordSchema,
    createDefault: () => ({ endpoints: [], pendingSecretRefs: [] }),
  })
  // Held across the steps that touch both stores, so that no reader sees a deleted secret.
  const mutex = new Mutex()

  async function listEndpoints(): Promise<Endpoint[]> {
    return (await record.readValue()).endpoints
  }

  async function getEndpoint(endpointId: string): Promise<Endpoint> {
    const endpoint = (await listEndpoints()).find(({ id }) => id === endpointId)
    if (!endpoint) throw new NoriaError('endpoint_not_found')
    return endpoint
  }

  async function getEndpointWithSecret(endpointId: string): Promise<EndpointWithSecret> {
    const endpoint = await getEndpoint(endpointId)
    const secretKey = await secrets.getSecret(endpoint.secretRef).catch(() => {
      throw new NoriaError('secret_locked')
    })
    return { ...endpoint, secretKey: secretKey ?? '' }
  }

  async function writePendingSecret(secretKey: string): Promise<string> {
    const secretRef = `secret.${generateId(crypto)}`
    await record.updateValue((current) => ({
      ...current,
      pendingSecretRefs: [...current.pendingSecretRefs, secretRef],
    }))
    await secrets.setSecret(secretRef, secretKey).catch(() => {
      // The cause is dropped, because a native error may quote its arguments.
      throw new NoriaError('record_write_failed')
    })
    return secretRef
  }

  async function deletePendingSecrets(): Promise<void> {
    try {
      const { pendingSecretRefs } = await record.readValue()
      if (pendingSecretRefs.length === 0) return
      for (const secretRef of pendingSecretRefs) await secrets.deleteSecret(secretRef)
      await record.updateValue((current) => ({ ...current, pendingSecretRefs: [] }))
    } catch {
      // The references stay pending, and the next start tries again.
    }
  }

  async function saveEndpoint(
    form: EndpointForm,
    { endpointId, testStatus }: SaveOptions,
  ): Promise<Endpoint> {
    const others = (await listEndpoints()).filter(({ id }) => id !== endpointId)
    const draft = parseInput(createEndpointFormSchema(others.map(({ name }) => name)), form)
    const previous = endpointId === undefined ? undefined : await getEndpointWithSecret(endpointId)
    const keptStatus = previous && hasSameConnection(previous, draft) ? previous : UNTESTED
    const { lastTest, lastTestAt } = testStatus ?? keptStatus
    const { secretKey, ...fields } = draft
    const secretRef =
      previous?.secretKey === secretKey ? previous.secretRef : await writePendingSecret(secretKey)
    const updatedAt = new Date().toISOString()
    const saved: Endpoint = {
      ...fields,
      id: previous?.id ?? generateId(crypto),
      secretRef,
      lastTest,
      lastTestAt,
      createdAt: previous?.createdAt ?? updatedAt,
      updatedAt,
    }

    await record.updateValue(({ endpoints, pendingSecretRefs }) => ({
      endpoints: previous
        ? endpoints.map((endpoint) => (endpoint.id === saved.id ? saved : endpoint))
        : [...endpoints, saved],
      pendingSecretRefs: pendingSecretRefs
        .concat(previous?.secretRef ?? [])
        .filter((pendingRef) => pendingRef !== secretRef),
    }))
    await deletePendingSecrets()
    return saved
  }

  async function deleteEndpoint(endpointId: string): Promise<void> {
    const { secretRef } = await getEndpoint(endpointId)
    await record.updateValue(({ endpoints, pendingSecretRefs }) => ({
      endpoints: endpoints.filter(({ id }) => id !== endpointId),
      pendingSecretRefs: [...pendingSecretRefs, secretRef],
    }))
    await deletePendingSecrets()
  }

  return {
    ...record.controls,
    listEndpoints,
    getEndpoint,
    getEndpointWithSecret: (id) => mutex.runExclusive(() => getEndpointWithSecret(id)),
    saveEndpoint: (form, options = {}) => mutex.runExclusive(() => saveEndpoint(form, options)),
    deleteEndpoint: (id) => mutex.runExclusive(() => deleteEndpoint(id)),
    deletePendingSecrets: () => mutex.runExclusive(deletePendingSecrets),
    setTestStatus: (endpointId, testStatus) =>
      record.updateValue((current) => ({
        ...current,
        endpoints: current.endpoints.map((endpoint) =>
          endpoint.id === endpointId ? { ...endpoint, ...testStatus } : endpoint,
        ),
      })),
  }
}
