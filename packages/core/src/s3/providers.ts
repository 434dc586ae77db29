import { type Acl, ACLS } from './acl'
import type { Addressing } from './objectStore'

export const DEFAULT_REGION = 'us-east-1'

export type Provider = {
  id: string
  name: string
  /**
   * Matches the hosts of a hosted provider, with optional `bucket` and `region` groups. Absent for
   * a self-hosted server.
   */
  hostPattern?: RegExp
  /** `{region}` is substituted. A part in angle brackets is for the user to replace. */
  urlTemplate: string
  defaultRegion: string
  addressing: Addressing
  /** The ACLs that take effect. With none, `?acl` is never requested. */
  bucketAcls: readonly Acl[]
  fileAcls: readonly Acl[]
  /** Objects have their bucket's ACL, and an upload that names any other is refused. */
  filesInheritBucketAcl?: boolean
  needsLocationConstraint?: boolean
  paginatesBuckets?: boolean
  /** Tells the user where to find the keys. */
  keysHelp: string
}

const ALL_ACLS = { bucketAcls: ACLS, fileAcls: ACLS }
const NO_ACLS = { bucketAcls: [], fileAcls: [] }
const BASIC_ACLS: Acl[] = ['private', 'public-read']

export const GENERIC_PROVIDER: Provider = {
  id: 'other',
  name: 'Other',
  urlTemplate: 'https://<host>',
  defaultRegion: DEFAULT_REGION,
  addressing: 'path',
  ...ALL_ACLS,
  keysHelp: 'Your provider may call them access keys, API keys or S3 credentials.',
}

export const PROVIDERS: readonly Provider[] = [
  {
    id: 'aws',
    name: 'AWS',
    hostPattern:
      /^(?:(?<bucket>.+)\.)?s3(?:-fips)?(?:\.dualstack)?(?:[.-](?<region>[a-z]{2,4}(?:-[a-z]+)+-\d+))?\.amazonaws\.com(?:\.cn)?$/,
    urlTemplate: 'https://s3.{region}.amazonaws.com',
    defaultRegion: DEFAULT_REGION,
    addressing: 'virtual',
    ...ALL_ACLS,
    needsLocationConstraint: true,
    paginatesBuckets: true,
    keysHelp: 'In the IAM console, open your user, then Security credentials › Create access key.',
  },
  {
    id: 'r2',
    name: 'Cloudflare R2',
    hostPattern: /^(?:(?<bucket>[^.]+)\.)??[^.]+(?:\.eu|\.fedramp)?\.r2\.cloudflarestorage\.com$/,
    urlTemplate: 'https://<account>.r2.cloudflarestorage.com',
    defaultRegion: 'auto',
    addressing: 'path',
    ...NO_ACLS,
    keysHelp:
      'In the R2 dashboard, open Manage API tokens and create one. That page also shows the URL.',
  },
  {
    id: 'b2',
    name: 'Backblaze B2',
    hostPattern: /^(?:(?<bucket>.+)\.)?s3\.(?<region>[^.]+)\.backblazeb2\.com$/,
    urlTemplate: 'https://s3.{region}.backblazeb2.com',
    defaultRegion: 'us-west-004',
    addressing: 'virtual',
    bucketAcls: BASIC_ACLS,
    fileAcls: [],
    filesInheritBucketAcl: true,
    keysHelp:
      'Add a key under Application Keys; the master key does not work. The Buckets page shows your URL.',
  },
  {
    id: 'wasabi',
    name: 'Wasabi',
    hostPattern: /^(?:(?<bucket>.+)\.)?s3(?:\.(?<region>[^.]+))?\.wasabisys\.com$/,
    urlTemplate: 'https://s3.{region}.wasabisys.com',
    defaultRegion: DEFAULT_REGION,
    addressing: 'virtual',
    ...ALL_ACLS,
    keysHelp: 'In the Wasabi console, open Access Keys › Create Access Key.',
  },
  {
    id: 'spaces',
    name: 'DigitalOcean Spaces',
    hostPattern: /^(?:(?<bucket>.+)\.)?(?<region>[a-z]+\d+)\.digitaloceanspaces\.com$/,
    urlTemplate: 'https://{region}.digitaloceanspaces.com',
    defaultRegion: 'nyc3',
    addressing: 'virtual',
    bucketAcls: BASIC_ACLS,
    fileAcls: BASIC_ACLS,
    keysHelp: 'In the control panel, open Spaces Object Storage › Access Keys.',
  },
  {
    id: 'hetzner',
    name: 'Hetzner',
    hostPattern: /^(?:(?<bucket>.+)\.)?(?<region>[^.]+)\.your-objectstorage\.com$/,
    urlTemplate: 'https://{region}.your-objectstorage.com',
    defaultRegion: 'fsn1',
    addressing: 'virtual',
    bucketAcls: BASIC_ACLS,
    fileAcls: ACLS,
    keysHelp: 'In the Hetzner Console, open your project, then Security › S3 credentials.',
  },
  {
    id: 'scaleway',
    name: 'Scaleway',
    hostPattern: /^(?:(?<bucket>.+)\.)?s3\.(?<region>[^.]+)\.scw\.cloud$/,
    urlTemplate: 'https://s3.{region}.scw.cloud',
    defaultRegion: 'fr-par',
    addressing: 'virtual',
    ...ALL_ACLS,
    needsLocationConstraint: true,
    keysHelp: 'In the Scaleway console, open IAM › API keys and generate one for Object Storage.',
  },
  {
    id: 'gcs',
    name: 'Google Cloud Storage',
    hostPattern: /^(?:(?<bucket>.+)\.)?storage\.googleapis\.com$/,
    urlTemplate: 'https://storage.googleapis.com',
    defaultRegion: 'auto',
    addressing: 'virtual',
    bucketAcls: ACLS,
    fileAcls: [...BASIC_ACLS, 'authenticated-read'],
    keysHelp:
      'In Cloud Storage, open Settings › Interoperability, set a default project and create an HMAC key.',
  },
  {
    id: 'storj',
    name: 'Storj',
    hostPattern: /^(?:(?<bucket>.+)\.)?gateway\.(?:[a-z]+\d\.)?storjshare\.io$/,
    urlTemplate: 'https://gateway.storjshare.io',
    defaultRegion: DEFAULT_REGION,
    addressing: 'virtual',
    ...NO_ACLS,
    keysHelp: 'In your project, open Access Keys and create one of the type S3 Credentials.',
  },
  {
    id: 'supabase',
    name: 'Supabase',
    hostPattern: /^[^.]+(?:\.storage)?\.supabase\.co$/,
    urlTemplate: 'https://<project>.storage.supabase.co/storage/v1/s3',
    defaultRegion: DEFAULT_REGION,
    addressing: 'path',
    ...NO_ACLS,
    keysHelp:
      'In your project, open the S3 settings of Storage. That page also shows the URL and region.',
  },
  {
    ...GENERIC_PROVIDER,
    id: 'minio',
    name: 'MinIO',
    urlTemplate: 'https://<host>:9000',
    ...NO_ACLS,
    keysHelp: 'Run “mc admin accesskey create”, or use a user’s name and password.',
  },
  {
    ...GENERIC_PROVIDER,
    id: 'garage',
    name: 'Garage',
    defaultRegion: 'garage',
    ...NO_ACLS,
    keysHelp: 'Run “garage key create” on the server, then “garage bucket allow”.',
  },
  {
    ...GENERIC_PROVIDER,
    id: 'ceph',
    name: 'Ceph',
    keysHelp: 'Run “radosgw-admin user info”, or open Object › Users in the dashboard.',
  },
  GENERIC_PROVIDER,
]
