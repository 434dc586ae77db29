import type { DownloadedFile } from '@noria/core/adapters/fileSystem'
import {
  ACTION_NAMES,
  type ActionName,
  type ActionParameter,
  CATALOGUE,
  LINK_KINDS,
} from '@noria/core/operations/catalogue'
import { ACLS } from '@noria/core/s3/acl'
import { type ReactElement, type SyntheticEvent, useEffect, useState } from 'react'
import type { EndpointChoice, MemoryMailbox } from '../../memory/mailbox'
import type { DevEnvironment } from '../environment'

/** As in a saved shortcut, a deleted endpoint can still be chosen. */
function useEndpointChoices(mailbox: MemoryMailbox): EndpointChoice[] {
  const [choices, setChoices] = useState<EndpointChoice[]>([])
  useEffect(() => {
    function mergeChoices(): void {
      const published = mailbox.getEndpointChoices()
      setChoices((known) => {
        const deleted = known.filter(({ id }) => !published.some((choice) => choice.id === id))
        return [...published, ...deleted.map((choice) => ({ ...choice, name: 'Deleted endpoint' }))]
      })
    }
    mergeChoices()
    mailbox.events.on('endpoints', mergeChoices)
    return () => mailbox.events.off('endpoints', mergeChoices)
  }, [mailbox])
  return choices
}

function ParameterInput({ name, type }: ActionParameter): ReactElement {
  if (type === 'file') return <input name={name} type="file" />
  if (type === 'text' || type === 'integer') return <input name={name} autoCapitalize="none" />
  const options = type === 'acl' ? ACLS : LINK_KINDS
  return (
    <select name={name}>
      {['', ...options].map((option) => (
        <option key={option}>{option}</option>
      ))}
    </select>
  )
}

export function ShortcutForm({ environment }: { environment: DevEnvironment }): ReactElement {
  const { mailbox, fileSystem, device } = environment
  const endpointChoices = useEndpointChoices(mailbox)
  const [action, setAction] = useState<ActionName>('listBuckets')
  const [output, setOutput] = useState('')

  async function runAction(event: SyntheticEvent<HTMLFormElement>): Promise<void> {
    event.preventDefault()
    const {
      endpointId = '',
      file,
      ...params
    } = Object.fromEntries(new FormData(event.currentTarget))
    const input = file instanceof File && file.name ? fileSystem.importFile(file) : undefined
    const fileParams = input && { file: input.path, fileName: input.name, mimeType: input.mimeType }
    setOutput('Running…')
    const reply = await mailbox.submitRequest({
      action,
      endpointId: String(endpointId),
      params: { ...params, ...fileParams },
    }).reply
    await input?.deleteCopy?.()
    setOutput(JSON.stringify(reply, undefined, 2))
    if (reply.ok && CATALOGUE[action].result === 'file')
      await device.shareFiles([reply.value as DownloadedFile])
  }

  return (
    <form onSubmit={runAction}>
      <h2>Shortcuts</h2>
      <label>
        Action
        <select value={action} onChange={(event) => setAction(event.target.value as ActionName)}>
          {ACTION_NAMES.map((name) => (
            <option key={name} value={name}>
              {CATALOGUE[name].title}
            </option>
          ))}
        </select>
      </label>
      <p>{CATALOGUE[action].description}</p>
      <label>
        Endpoint
        <select name="endpointId">
          {endpointChoices.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
      </label>
      {CATALOGUE[action].parameters.map((parameter) => (
        <label key={parameter.name}>
          {parameter.title}
          <ParameterInput {...parameter} />
        </label>
      ))}
      <button>Run action</button>
      <output>{output}</output>
    </form>
  )
}
