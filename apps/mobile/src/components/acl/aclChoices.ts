import type { Acl } from '@noria/core/s3/acl'
import type { Choice } from '../form/ChoicePicker'
import { useDialogs } from '../sheets/useDialogs'

export type AclScope = 'bucket' | 'file'

const ACL_DESCRIPTIONS: Record<AclScope, Record<Acl, string>> = {
  bucket: {
    private: 'Grants no extra access to the bucket. A bucket policy may still open it.',
    'public-read':
      'Anyone on the internet can list the files. On some providers they can download them too.',
    'public-read-write': 'Anyone on the internet can list, add, replace and delete files.',
    'authenticated-read':
      'Anyone with an account at this provider, not only yours, can list the files.',
  },
  file: {
    private: 'Grants no extra access to the file. Its bucket’s own rules may still open it.',
    'public-read': 'Anyone on the internet who has the file’s address can download it.',
    'public-read-write':
      'Anyone who has the address can download it. Its bucket decides who can replace it.',
    'authenticated-read':
      'Anyone with an account at this provider, not only yours, can download the file.',
  },
}

export function buildAclChoices(scope: AclScope, acls: readonly Acl[]): Choice<Acl>[] {
  return acls.map((acl) => ({ value: acl, label: acl, description: ACL_DESCRIPTIONS[scope][acl] }))
}

/** Returns a function that resolves with true if `acl` is private, or the user accepts it. */
export function useConfirmAcl(): (scope: AclScope, acl: Acl, title: string) => Promise<boolean> {
  const { askToConfirm } = useDialogs()
  return async (scope, acl, title) =>
    acl === 'private' ||
    askToConfirm({ title, message: ACL_DESCRIPTIONS[scope][acl], confirmLabel: 'Make public' })
}
