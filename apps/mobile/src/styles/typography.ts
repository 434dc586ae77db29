import { StyleSheet } from 'react-native'

export const FONT_ASSETS: Record<string, number> = {
  'Inter-Regular': require('../../assets/fonts/Inter-Regular.ttf'),
  'Inter-Medium': require('../../assets/fonts/Inter-Medium.ttf'),
  'Inter-SemiBold': require('../../assets/fonts/Inter-SemiBold.ttf'),
  'Inter-ExtraBold': require('../../assets/fonts/Inter-ExtraBold.ttf'),
  'JetBrainsMono-Regular': require('../../assets/fonts/JetBrainsMono-Regular.ttf'),
}

// Contextual alternates would draw "://" or "->" in a key as one symbol.
export const TEXT_STYLES = StyleSheet.create({
  title: { fontFamily: 'Inter-ExtraBold', fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: 'Inter-ExtraBold', fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: 'Inter-SemiBold', fontSize: 15, lineHeight: 21 },
  body: { fontFamily: 'Inter-Regular', fontSize: 15, lineHeight: 21 },
  label: { fontFamily: 'Inter-Medium', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter-Regular', fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: 'Inter-Medium', fontSize: 12, lineHeight: 15 },
  code: {
    fontFamily: 'JetBrainsMono-Regular',
    fontSize: 14,
    lineHeight: 21,
    fontVariant: ['no-contextual'],
  },
  codeCaption: {
    fontFamily: 'JetBrainsMono-Regular',
    fontSize: 12,
    lineHeight: 18,
    fontVariant: ['no-contextual'],
  },
})

export type TextVariant = keyof typeof TEXT_STYLES
