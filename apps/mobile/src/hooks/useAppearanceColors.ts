import type { Appearance } from '@noria/core/records/settings'
import { useEffect } from 'react'
import { AppState, useColorScheme } from 'react-native'
import { type Colors, DARK_COLORS, LIGHT_COLORS } from '../styles/colors'
import { useDevice } from './useService'

/** Applies `appearance` to native views, and returns the colors for the app's own. */
export function useAppearanceColors(appearance: Appearance): Colors {
  const device = useDevice()
  const systemScheme = useColorScheme()

  useEffect(() => {
    device.applyAppearance(appearance)
    // It reaches only the windows that exist, and a launch by a shortcut has none at first.
    const subscription = AppState.addEventListener('change', () =>
      device.applyAppearance(appearance),
    )
    return () => subscription.remove()
  }, [device, appearance])

  const scheme = appearance === 'system' ? systemScheme : appearance
  return scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS
}
