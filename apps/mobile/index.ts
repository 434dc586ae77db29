import { createService } from '@noria/core/service'
import { startShortcutHost } from '@noria/core/shortcuts/host'
import { registerRootComponent } from 'expo'
import { createElement, type ReactElement } from 'react'
import { createPhonePlatform } from './src/adapters/platform'
import { loadShortcutMailbox } from './src/adapters/shortcutBridge'

const service = createService(createPhonePlatform())
const mailbox = loadShortcutMailbox()
if (mailbox) void startShortcutHost(service, mailbox)
void service.runStartupCleanup()

/** Requires the screens on first render, because a launch by a shortcut never renders. */
function App(): ReactElement {
  const { NoriaApp }: typeof import('./src/NoriaApp') = require('./src/NoriaApp')
  const { phoneDevice }: typeof import('./src/adapters/device') = require('./src/adapters/device')
  return createElement(NoriaApp, { service, device: phoneDevice })
}

registerRootComponent(App)
