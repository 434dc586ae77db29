import type { TelemetryEvent } from '@noria/core/adapters/telemetry'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '../../components/controls/Text'
import { Drawing } from '../../components/drawings/Drawing'
import { ActionRow, TextRow, ValueRow } from '../../components/form/rows'
import { Section } from '../../components/form/Section'
import { ChevronIcon } from '../../components/icons'
import { Screen } from '../../components/layout/Screen'
import { ScrollContent } from '../../components/layout/ScrollContent'
import { useDevice } from '../../hooks/useService'

const TELEMETRY_FIELDS: Record<keyof TelemetryEvent, string> = {
  installId: 'A random ID made on this device, tied to no person or account.',
  action: 'The kind of operation, such as uploadFile.',
  result: 'Either success or error.',
  errorCode: 'One of Noria’s own codes, such as timeout. Never the server’s words.',
}

export function AboutScreen(): ReactElement {
  const navigation = useNavigation()
  const { appVersion, supportsShortcuts } = useDevice()
  return (
    <Screen title="About" hasBackButton>
      <ScrollContent>
        <View style={styles.identity}>
          <Drawing name="wheel" size={104} />
          <Text variant="heading">Noria</Text>
          <Text variant="caption" tone="muted" style={styles.tagline}>
            A noria is a wheel of buckets that turns by itself.
          </Text>
        </View>
        <Section
          footer={
            supportsShortcuts
              ? undefined
              : 'Shortcut actions need iOS. Everything else works on this device.'
          }
        >
          <ValueRow label="Version" value={appVersion} />
          <ActionRow
            label="Open-source licences"
            trailingIcon={ChevronIcon}
            onPress={() => navigation.navigate('Licenses')}
          />
        </Section>
        <Section
          header="What telemetry sends"
          footer="Only these four fields, and nothing when it is off."
        >
          {Object.entries(TELEMETRY_FIELDS).map(([field, description]) => (
            <TextRow key={field}>
              <Text variant="code">{field}</Text>
              <Text variant="caption" tone="muted">
                {description}
              </Text>
            </TextRow>
          ))}
        </Section>
      </ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 6 },
  tagline: { textAlign: 'center' },
})
