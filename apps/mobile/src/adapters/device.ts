import Clipboard from '@react-native-clipboard/clipboard'
import Constants from 'expo-constants'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { Appearance, Platform } from 'react-native'
import Share from 'react-native-share'
import type { Device } from '../device'
import { convertPathToUri } from './fileUris'
import { network } from './network'
import { pickDocuments, pickPhotos } from './pickers'

const WAKE_LOCK_TAG = 'transfers'

export const phoneDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  supportsShortcuts: Platform.OS === 'ios',
  network,
  pickDocuments,
  pickPhotos,
  async shareFiles(files) {
    const urls = files.map((file) => convertPathToUri(file.path))
    const content = files.length === 1 ? { url: urls[0], type: files[0]?.mimeType } : { urls }
    await Share.open({ ...content, failOnCancel: false })
  },
  async shareLink(url) {
    await Share.open({ message: url, failOnCancel: false })
  },
  copyText: async (text) => Clipboard.setString(text),
  getFileUri: convertPathToUri,
  setKeepAwake(isEnabled) {
    const change = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake
    // Both reject on Android while no activity is attached, when there is no screen to keep awake.
    void Promise.allSettled([change(WAKE_LOCK_TAG)])
  },
  applyAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
}
