import { ERROR_MESSAGES, type ErrorCode } from '@noria/core/lib/errorMessages'
import type { Service } from '@noria/core/service'
import { type ReactElement, useState } from 'react'
import type { StoreFault } from '../../memory/memoryServer'
import { DEMO_LOGIN, DEMO_URL } from '../../testLogins'
import type { DevEnvironment } from '../environment'
import { ShortcutForm } from './ShortcutForm'

const DEMO_NAME = 'Demo storage'

/** Saving it again restores its secret, which is lost when the dev server restarts. */
async function saveDemoEndpoint({ endpoints }: Service): Promise<void> {
  const existing = (await endpoints.listEndpoints()).find(({ name }) => name === DEMO_NAME)
  await endpoints.saveEndpoint(
    { name: DEMO_NAME, url: DEMO_URL, ...DEMO_LOGIN },
    { endpointId: existing?.id },
  )
}

function parseFault(option: string): StoreFault | undefined {
  if (option === 'none') return undefined
  return option === 'delay' ? { delayMs: 3000 } : { errorCode: option as ErrorCode }
}

export function DevPanel({ environment }: { environment: DevEnvironment }): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <button
        className="panel-toggle"
        aria-label="Development panel"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        {isOpen ? '›' : '‹'}
      </button>
      <aside className="panel" aria-label="Development panel" data-open={isOpen}>
        <section>
          <h2>Demo endpoint</h2>
          <p>An in-memory store that resets on reload.</p>
          <pre>{[DEMO_URL, DEMO_LOGIN.accessKeyId, DEMO_LOGIN.secretKey].join('\n')}</pre>
          <button onClick={() => saveDemoEndpoint(environment.service)}>Add demo endpoint</button>
          <label>
            Fault
            <select
              onChange={(event) => environment.demoServer.setFault(parseFault(event.target.value))}
            >
              {['none', 'delay', ...Object.keys(ERROR_MESSAGES)].map((option) => (
                <option key={option}>{option}</option>
              ))}
            </select>
          </label>
        </section>
        <ShortcutForm environment={environment} />
      </aside>
    </>
  )
}
