import './page.css'
import { startShortcutHost } from '@noria/core/shortcuts/host'
import { NoriaApp } from '@noria/mobile/src/NoriaApp'
import { registerRootComponent } from 'expo'
import type { ReactElement } from 'react'
import { createDevEnvironment } from './environment'
import { DevPanel } from './panel/DevPanel'

const environment = createDevEnvironment(
  process.env.EXPO_PUBLIC_RELAY_URL ?? '',
  localStorage.getItem('dev.telemetryUrl'),
)
void startShortcutHost(environment.service, environment.mailbox)
void environment.service.runStartupCleanup()

// For the browser's console and the browser tests.
Object.assign(window, { noria: environment })

function DevPage(): ReactElement {
  return (
    <div className="page">
      <main className="phone">
        <NoriaApp service={environment.service} device={environment.device} />
      </main>
      <DevPanel environment={environment} />
    </div>
  )
}

registerRootComponent(DevPage)
