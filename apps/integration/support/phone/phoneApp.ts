import { createPhonePlatform } from '@noria/mobile/src/adapters/platform'
import { startTestApp } from '../testApp'
import { phone } from './phoneState'

/** A fresh install on the real phone adapters, over the doubles of `os`. */
export function createPhoneApp(os, endpointForm, options) {
  phone.os = os
  phone.storage.clear()
  return startTestApp(endpointForm, { ...createPhonePlatform(), ...options })
}
