import type { Acl } from '@noria/core/s3/acl'
import { getUploadAcls } from '@noria/core/s3/providerLookup'
import type { Provider } from '@noria/core/s3/providers'
import type { ReactElement } from 'react'
import { PickerRow } from '../form/PickerRow'
import { ValueRow } from '../form/rows'
import { type AclScope, buildAclChoices } from './aclChoices'

type Props = {
  label: string
  scope: AclScope
  provider: Provider
  value: Acl
  onConfirm: (acl: Acl) => unknown
}

/** Chooses the ACL for a new bucket or file. */
export function AclRow({ label, scope, provider, value, onConfirm }: Props): ReactElement {
  const acls = scope === 'bucket' ? provider.bucketAcls : getUploadAcls(provider)
  if (acls.length > 0)
    return (
      <PickerRow
        label={label}
        choices={buildAclChoices(scope, acls)}
        value={value}
        onConfirm={onConfirm}
      />
    )
  return <ValueRow label={label} value={`${provider.name} has no ACLs`} />
}
