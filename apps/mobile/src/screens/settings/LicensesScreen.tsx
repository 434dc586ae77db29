import type { ReactElement } from 'react'
import licenses from '../../../assets/licenses.json'
import { PillButton } from '../../components/controls/PillButton'
import { Text } from '../../components/controls/Text'
import { LicenseIcon } from '../../components/icons'
import { ItemRow } from '../../components/layout/ItemRow'
import { List } from '../../components/layout/List'
import { Screen } from '../../components/layout/Screen'
import { useOpenSheet } from '../../components/sheets/sheetContext'

type LicensedPackage = (typeof licenses.packages)[number]

export function LicensesScreen(): ReactElement {
  const openSheet = useOpenSheet()

  function showLicense({ name, paragraphIndexes }: LicensedPackage): Promise<void> {
    const text = paragraphIndexes.map((index) => licenses.paragraphs[index]).join('\n\n')
    return openSheet({
      title: name,
      render: (close) => (
        <>
          <Text variant="caption" tone="muted">
            {text}
          </Text>
          <PillButton label="Close" variant="secondary" onPress={close} />
        </>
      ),
    })
  }

  return (
    <Screen title="Licences" subtitle="The open source that Noria is built on" hasBackButton>
      <List
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <ItemRow
            icon={LicenseIcon}
            iconTone="muted"
            title={item.name}
            detail={item.license}
            onPress={() => showLicense(item)}
          />
        )}
      />
    </Screen>
  )
}
