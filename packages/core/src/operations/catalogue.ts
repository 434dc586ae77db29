type ParameterType = 'text' | 'integer' | 'file' | 'acl' | 'linkKind'

export type ActionParameter = {
  name: string
  title: string
  type: ParameterType
  isOptional?: boolean
}

export type ActionDefinition = {
  title: string
  description: string
  /** Every action also takes an Endpoint. */
  parameters: readonly ActionParameter[]
  result: 'none' | 'text' | 'textList' | 'file' | 'url'
}

export const LINK_KINDS = ['signed', 'public'] as const

export type LinkKind = (typeof LINK_KINDS)[number]

const bucket: ActionParameter = { name: 'bucket', title: 'Bucket', type: 'text' }
const key: ActionParameter = { name: 'key', title: 'Key', type: 'text' }
const acl: ActionParameter = { name: 'acl', title: 'ACL', type: 'acl' }

const definitions = {
  listBuckets: {
    title: 'List Buckets',
    description: 'Returns the names of the buckets on an endpoint.',
    parameters: [],
    result: 'textList',
  },
  createBucket: {
    title: 'Create Bucket',
    description: 'Creates a bucket and returns its name.',
    parameters: [
      { ...bucket, title: 'Name' },
      { ...acl, isOptional: true },
    ],
    result: 'text',
  },
  deleteBucket: {
    title: 'Delete Bucket',
    description: 'Deletes a bucket, but only if it is empty.',
    parameters: [{ ...bucket, title: 'Name' }],
    result: 'none',
  },
  listFiles: {
    title: 'List Files',
    description: 'Returns up to 1000 keys from a bucket, at every depth.',
    parameters: [
      bucket,
      { name: 'prefix', title: 'Prefix', type: 'text', isOptional: true },
      { name: 'max', title: 'Limit', type: 'integer', isOptional: true },
    ],
    result: 'textList',
  },
  uploadFile: {
    title: 'Upload File',
    description:
      'Uploads a file and returns its key. It replaces any file with that key. End the key with a slash to get a new, unique name in that folder.',
    parameters: [
      bucket,
      key,
      { name: 'file', title: 'File', type: 'file' },
      { ...acl, isOptional: true },
    ],
    result: 'text',
  },
  downloadFile: {
    title: 'Download File',
    description: 'Downloads a file and passes it to the next action.',
    parameters: [bucket, key],
    result: 'file',
  },
  deleteFile: {
    title: 'Delete File',
    description: 'Deletes one file without asking.',
    parameters: [bucket, key],
    result: 'none',
  },
  setBucketAcl: {
    title: 'Set Bucket ACL',
    description: 'Changes who can access a bucket.',
    parameters: [bucket, acl],
    result: 'none',
  },
  setFileAcl: {
    title: 'Set File ACL',
    description: 'Changes who can access a file.',
    parameters: [bucket, key, acl],
    result: 'none',
  },
  getFileLink: {
    title: 'Get File Link',
    description:
      'Returns a link to a file. Unless you choose otherwise, it is signed for one hour.',
    parameters: [
      bucket,
      key,
      { name: 'kind', title: 'Kind', type: 'linkKind', isOptional: true },
      { name: 'expiresSec', title: 'Seconds Valid', type: 'integer', isOptional: true },
    ],
    result: 'url',
  },
} satisfies Record<string, ActionDefinition>

export type ActionName = keyof typeof definitions

/** The actions in Shortcuts. Saved shortcuts store action and parameter names: never rename one. */
export const CATALOGUE: Record<ActionName, ActionDefinition> = definitions

export const ACTION_NAMES = Object.keys(CATALOGUE) as ActionName[]
