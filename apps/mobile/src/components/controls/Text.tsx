import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps } from 'react-native'
import type { Tone } from '../../styles/colors'
import { useColors } from '../../styles/theme'
import { TEXT_STYLES, type TextVariant } from '../../styles/typography'

type Props = TextProps & { variant?: TextVariant; tone?: Tone }

export function Text({ variant = 'body', tone = 'text', style, ...props }: Props): ReactElement {
  const colors = useColors()
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[TEXT_STYLES[variant], { color: colors[tone] }, style]}
      {...props}
    />
  )
}
