import { existsSync } from 'node:fs'
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { basename, dirname, join } from 'node:path'
import { generate } from 'selfsigned'
import { CERTIFICATE_DIRECTORY, CERTIFICATE_PATHS } from './certificatePaths'

const VALIDITY_MS = 10 * 365 * 24 * 60 * 60 * 1000

export type ServerCertificate = { cert: string; key: string }

/** Issues a loopback certificate from a new CA. The CA's key is discarded, so it can sign nothing else. */
export async function generateCertificates(): Promise<ServerCertificate & { ca: string }> {
  const options = {
    keyType: 'ec',
    algorithm: 'sha256',
    notAfterDate: new Date(Date.now() + VALIDITY_MS),
  } as const
  const authority = await generate(
    [{ name: 'commonName', value: `Noria development CA ${Date.now()}` }],
    {
      ...options,
      extensions: [
        { name: 'basicConstraints', cA: true, critical: true },
        { name: 'keyUsage', keyCertSign: true, critical: true },
      ],
    },
  )
  const hostnames = ['localhost', 's3.localhost', '*.s3.localhost']
  const server = await generate([{ name: 'commonName', value: 'localhost' }], {
    ...options,
    ca: { key: authority.private, cert: authority.cert },
    extensions: [
      { name: 'extKeyUsage', serverAuth: true },
      {
        name: 'subjectAltName',
        altNames: [
          ...hostnames.map((value) => ({ type: 2 as const, value })),
          { type: 7, ip: '127.0.0.1' },
        ],
      },
    ],
  })
  return { ca: authority.cert, cert: server.cert, key: server.private }
}

async function writeCertificates(): Promise<void> {
  await mkdir(dirname(CERTIFICATE_DIRECTORY), { recursive: true })
  const stagingDirectory = await mkdtemp(`${CERTIFICATE_DIRECTORY}-`)
  const certificates = await generateCertificates()
  for (const name of ['ca', 'cert', 'key'] as const) {
    await writeFile(join(stagingDirectory, basename(CERTIFICATE_PATHS[name])), certificates[name])
  }
  // The rename fails if another process got there first, and its certificates are used instead.
  await rename(stagingDirectory, CERTIFICATE_DIRECTORY).catch(() =>
    rm(stagingDirectory, { recursive: true }),
  )
}

/** Returns the certificate that all local servers share, creating it on first use. */
export async function loadServerCertificate(): Promise<ServerCertificate> {
  if (!existsSync(CERTIFICATE_PATHS.ca)) await writeCertificates()
  return {
    cert: await readFile(CERTIFICATE_PATHS.cert, 'utf8'),
    key: await readFile(CERTIFICATE_PATHS.key, 'utf8'),
  }
}
