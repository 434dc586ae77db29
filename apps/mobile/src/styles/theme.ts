import { createContext, use } from 'react'
import { StyleSheet } from 'react-native'
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors'

export const ColorsContext = createContext<Colors>(LIGHT_COLORS)

export function useColors(): Colors {
  return use(ColorsContext)
}

/** Builds a style sheet for each appearance once, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS))
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS))
  return function useStyles() {
    return useColors().isDark ? darkStyles : lightStyles
  }
}
