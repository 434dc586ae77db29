import type { Appearance } from '@noria/core/records/settings'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { ErrorNotice } from '../../components/feedback/Notice'
import { UnreadableRecordView } from '../../components/feedback/UnreadableRecordView'
import type { Choice } from '../../components/form/ChoicePicker'
import { PickerRow } from '../../components/form/PickerRow'
import { ActionRow, ControlRow } from '../../components/form/rows'
import { Section } from '../../components/form/Section'
import { ChevronIcon, InfoIcon, ShortcutIcon } from '../../components/icons'
import { Screen } from '../../components/layout/Screen'
import { ScrollContent } from '../../components/layout/ScrollContent'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useSettings } from '../../hooks/useRecords'
import { useDevice, useService } from '../../hooks/useService'
import { SwitchRow } from './SwitchRow'
import { TimeoutStepper } from './TimeoutStepper'

const APPEARANCE_CHOICES: Choice<Appearance>[] = [
  { value: 'system', label: 'System', description: 'Follows the setting of this device.' },
  { value: 'light', label: 'Light', description: 'Always uses light colours.' },
  { value: 'dark', label: 'Dark', description: 'Always uses dark colours.' },
]

export function SettingsScreen(): ReactElement {
  const { updateSettings } = useService().settings
  const { appVersion, supportsShortcuts } = useDevice()
  const navigation = useNavigation()
  const { data: settings, error } = useSettings()
  const update = useAsyncAction(updateSettings)

  return (
    <Screen title="Settings" subtitle="Kept on this device">
      <ErrorNotice error={update.error} hasMargins />
      <ScrollContent>
        {error && <UnreadableRecordView name="settings" error={error} />}
        {settings && (
          <>
            <Section>
              <PickerRow
                label="Appearance"
                choices={APPEARANCE_CHOICES}
                value={settings.appearance}
                onConfirm={(appearance) => updateSettings({ appearance })}
              />
            </Section>
            <Section
              header="Network"
              footer="A request fails when no data has moved for this long. A slow transfer that keeps moving carries on."
            >
              <ControlRow label="Request timeout">
                <TimeoutStepper
                  timeoutSec={settings.timeoutSec}
                  onChange={(timeoutSec) => update.run({ timeoutSec })}
                />
              </ControlRow>
            </Section>
            <Section
              header="Privacy"
              footer="Sends which action ran and whether it worked. Never a host, key, bucket or file name."
            >
              <SwitchRow
                label="Anonymous telemetry"
                value={settings.telemetryEnabled}
                onChange={(telemetryEnabled) => update.run({ telemetryEnabled })}
              />
            </Section>
          </>
        )}
        <Section header="Noria">
          {supportsShortcuts && (
            <ActionRow
              label="Use with Shortcuts"
              icon={ShortcutIcon}
              trailingIcon={ChevronIcon}
              onPress={() => navigation.navigate('ShortcutsGuide')}
            />
          )}
          <ActionRow
            label="About"
            value={appVersion}
            icon={InfoIcon}
            trailingIcon={ChevronIcon}
            onPress={() => navigation.navigate('About')}
          />
        </Section>
      </ScrollContent>
    </Screen>
  )
}
