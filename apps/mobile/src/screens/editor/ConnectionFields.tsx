import {
  autofillFromPreset,
  autofillFromRegion,
  autofillFromUrl,
} from '@noria/core/records/endpointAutofill'
import { buildProviderUrl, getProviderById } from '@noria/core/s3/providerLookup'
import { type Provider, PROVIDERS } from '@noria/core/s3/providers'
import { type ReactElement, useState } from 'react'
import type { TextInputProps } from 'react-native'
import { RoundButton } from '../../components/controls/RoundButton'
import { ActionRow } from '../../components/form/rows'
import { Section } from '../../components/form/Section'
import { TextField } from '../../components/form/TextField'
import { ChooseIcon, HideIcon, RevealIcon } from '../../components/icons'
import { useDialogs } from '../../components/sheets/useDialogs'
import { type EditorForm, setFormValues } from './useEndpointForm'

const PROVIDER_CHOICES = PROVIDERS.map(({ id, name }) => ({ value: id, label: name }))

export function ConnectionFields({
  form,
  provider,
}: {
  form: EditorForm
  provider: Provider
}): ReactElement {
  const { control, getValues } = form
  const { askToChoose } = useDialogs()
  const [isSecretVisible, setIsSecretVisible] = useState(false)

  async function choosePreset(): Promise<void> {
    const providerId = await askToChoose('Provider', PROVIDER_CHOICES, provider.id)
    if (providerId && providerId !== provider.id)
      setFormValues(form, autofillFromPreset(getValues(), getProviderById(providerId)))
  }

  function getNextFieldProps(
    nextName: 'url' | 'region' | 'accessKeyId' | 'secretKey',
  ): TextInputProps {
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextName),
    }
  }

  return (
    <>
      <Section>
        <ActionRow
          label="Provider"
          value={provider.name}
          trailingIcon={ChooseIcon}
          onPress={choosePreset}
        />
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Shown in Shortcuts"
          isFreeText
          {...getNextFieldProps('url')}
        />
        <TextField
          control={control}
          name="url"
          label="Endpoint URL"
          placeholder={buildProviderUrl(provider, provider.defaultRegion)}
          inputMode="url"
          onChangeText={(text) => setFormValues(form, autofillFromUrl(getValues(), text))}
          {...getNextFieldProps('region')}
        />
        <TextField
          control={control}
          name="region"
          label="Region"
          placeholder={provider.defaultRegion}
          onChangeText={(text) => setFormValues(form, autofillFromRegion(getValues(), text))}
          {...getNextFieldProps('accessKeyId')}
        />
      </Section>
      <Section header="Keys" footer={provider.keysHelp}>
        <TextField
          control={control}
          name="accessKeyId"
          label="Access key ID"
          placeholder="Required"
          {...getNextFieldProps('secretKey')}
        />
        <TextField
          control={control}
          name="secretKey"
          label="Secret key"
          placeholder="Stays on this device"
          secureTextEntry={!isSecretVisible}
          returnKeyType="done"
          trailing={
            <RoundButton
              label={isSecretVisible ? 'Hide secret' : 'Reveal secret'}
              icon={isSecretVisible ? HideIcon : RevealIcon}
              variant="plain"
              onPress={() => setIsSecretVisible(!isSecretVisible)}
            />
          }
        />
      </Section>
    </>
  )
}
