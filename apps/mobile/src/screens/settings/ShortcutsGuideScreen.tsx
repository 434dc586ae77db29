import { type ActionDefinition, CATALOGUE } from '@noria/core/operations/catalogue'
import type { ReactElement } from 'react'
import { Text } from '../../components/controls/Text'
import { TextRow } from '../../components/form/rows'
import { Section } from '../../components/form/Section'
import { Screen } from '../../components/layout/Screen'
import { ScrollContent } from '../../components/layout/ScrollContent'
import { pluralizeCount, joinDetails } from '../../lib/format'

const STEPS = [
  'Add an endpoint here, and test it.',
  'In Shortcuts, search for Noria.',
  'Add an action and pick the endpoint.',
]

function formatParameters({ parameters }: ActionDefinition): string {
  return joinDetails(
    'Endpoint',
    ...parameters.map(({ title, isOptional }) => (isOptional ? `${title} (optional)` : title)),
  )
}

export function ShortcutsGuideScreen(): ReactElement {
  const actions = Object.values(CATALOGUE)
  return (
    <Screen
      title="Use with Shortcuts"
      subtitle={pluralizeCount(actions.length, 'action')}
      hasBackButton
    >
      <ScrollContent>
        <Section
          header="Get started"
          footer="Actions run without opening Noria, also on a locked phone. Before iOS 27 an action has about 24 seconds, so move very large files in the app."
        >
          {STEPS.map((step, index) => (
            <TextRow key={step}>
              <Text>{`${index + 1}. ${step}`}</Text>
            </TextRow>
          ))}
        </Section>
        <Section header="Actions">
          {actions.map((action) => (
            <TextRow key={action.title}>
              <Text variant="strong">{action.title}</Text>
              <Text variant="caption">{action.description}</Text>
              <Text variant="caption" tone="muted">
                {formatParameters(action)}
              </Text>
            </TextRow>
          ))}
        </Section>
      </ScrollContent>
    </Screen>
  )
}
