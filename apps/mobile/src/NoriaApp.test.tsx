import { BottomSheetView } from '@gorhom/bottom-sheet'
// These render the iOS components. The browser tests cover the flows.
import { createService } from '@noria/core/service'
import { createMemoryNetwork } from '@noria/dev/memory/deviceAdapters'
import { createNodePlatform } from '@noria/dev/node/platform'
import { DEMO_LOGIN, DEMO_URL } from '@noria/dev/testLogins'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { mutate } from 'swr'
import { NoriaApp } from './NoriaApp'
import * as fileIcons from './screens/files/fileIcons'

const UPLOAD = {
  id: '1',
  status: 'running',
  totalBytes: 9_000_000,
  request: { direction: 'upload', key: 'clip.mov' },
}

let objects
let service
let publishTransfers

jest.useFakeTimers()
// With an empty cache, the first render also transpiles much of React Native.
jest.setTimeout(180_000)

beforeEach(async () => {
  await mutate(() => true, undefined)
  objects = [{ key: 'a.txt', size: 1, lastModified: '', etag: '' }]
  const store = {
    listBuckets: async () => [{ name: 'photos' }],
    listObjects: async () => ({ objects, prefixes: [] }),
  }
  service = createService(createNodePlatform('unused', { openStore: () => store }))
  await service.endpoints.saveEndpoint({ name: 'Home', url: DEMO_URL, ...DEMO_LOGIN })

  const listeners = new Set()
  let transfers = []
  service.transfers.getTransfers = () => transfers
  service.transfers.addListener = (listener) => {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }
  publishTransfers = (nextTransfers) =>
    act(async () => {
      transfers = nextTransfers
      for (const listener of listeners) listener()
    })
})

afterEach(() => jest.spyOn(fileIcons, 'getFileIcon').mockRestore())

async function press(role, name) {
  const control = await screen.findByRole(role, { name }, { timeout: 20_000 })
  await act(async () => void fireEvent.press(control))
}

async function openTab(name, deviceFields) {
  const device = {
    network: createMemoryNetwork(),
    applyAppearance() {},
    setKeepAwake() {},
    ...deviceFields,
  }
  render(<NoriaApp service={service} device={device} />)
  await press('tab', name)
}

async function openBucket() {
  await openTab('Browser')
  await press('button', 'photos')
}

it('shows progress and speed without rendering the file list again', async () => {
  const renderRowIcon = jest.spyOn(fileIcons, 'getFileIcon')
  await openBucket()
  await screen.findByText('a.txt')
  await publishTransfers([{ ...UPLOAD, transferredBytes: 0 }])
  const renderCount = renderRowIcon.mock.calls.length
  await publishTransfers([{ ...UPLOAD, transferredBytes: 4_000_000, bytesPerSecond: 2_000_000 }])
  expect(screen.getByText('4 MB of 9 MB · 2 MB/s')).toBeOnTheScreen()
  expect(renderCount).toBeGreaterThan(0)
  expect(renderRowIcon).toHaveBeenCalledTimes(renderCount)
})

it('reloads a list when it is pulled down', async () => {
  await openBucket()
  await screen.findByText('a.txt')
  objects = [{ ...objects[0], key: 'b.txt' }]
  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh())
  expect(await screen.findByText('b.txt')).toBeOnTheScreen()
})

it('recovers from a crash with its endpoints intact', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {})
  jest.spyOn(fileIcons, 'getFileIcon').mockImplementation(() => {
    throw new Error('render failure')
  })
  await openBucket()
  await press('button', 'Reload Noria')
  expect(await screen.findByText('Home')).toBeOnTheScreen()
  logError.mockRestore()
})

it('lifts a sheet’s fields above the keyboard', async () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 336 }))
  await openTab('Browser')
  await press('button', 'New bucket')
  expect(screen.UNSAFE_getByType(BottomSheetView.type).props.style).toEqual({ paddingBottom: 336 })
})

it('groups Activity by day', async () => {
  const entry = {
    source: 'app',
    action: 'listBuckets',
    endpointName: 'Home',
    target: '',
    result: 'success',
    durationMs: 5,
  }
  const times = ['2020-03-04T12:00:00', '2020-03-04T13:00:00', Date.now()]
  for (const time of times)
    await service.activity.addEntry({
      ...entry,
      id: String(time),
      at: new Date(time).toISOString(),
    })
  await openTab('Activity')
  expect(await screen.findAllByText(/^(Today|4 Mar 2020)$/)).toHaveLength(2)
})

it('says on Android that the actions need iOS', async () => {
  await openTab('Settings', { supportsShortcuts: false, appVersion: '1.2.3' })
  await press('button', 'About, 1.2.3')
  expect(await screen.findByText(/Shortcut actions need iOS/)).toBeOnTheScreen()
})
