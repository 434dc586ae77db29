export type TestLogin = { accessKeyId: string; secretKey: string }

/** For the local servers. Garage accepts only keys of this shape. */
export const OWNER_LOGIN: TestLogin = {
  accessKeyId: `GK${'a1'.repeat(12)}`,
  secretKey: 'a1b2'.repeat(16),
}

/** A second user on Ceph, who owns no bucket. */
export const GUEST_LOGIN: TestLogin = {
  accessKeyId: `GK${'c3'.repeat(12)}`,
  secretKey: 'c3d4'.repeat(16),
}

export const DEMO_URL = 'https://demo.noria.test'

export const DEMO_LOGIN: TestLogin = { accessKeyId: 'DEMOACCESSKEY', secretKey: 'demo-secret-key' }

/** May use only `DEMO_LIMITED_BUCKET`, and may not list buckets. */
export const DEMO_LIMITED_LOGIN: TestLogin = {
  accessKeyId: 'DEMOBACKUPKEY',
  secretKey: 'demo-backup-secret',
}

export const DEMO_LIMITED_BUCKET = 'phone-backups'
