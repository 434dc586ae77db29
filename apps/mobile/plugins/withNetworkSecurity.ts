import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { ExpoConfig } from 'expo/config'
import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins'

const RESOURCE_NAME = 'network_security_config'

async function writeSecurityConfig(
  projectRoot: string,
  sourceSet: 'main' | 'debug',
): Promise<void> {
  // A debug build loads its bundle from Metro over plain HTTP.
  const xml = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${sourceSet === 'debug'}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`
  const directory = join(projectRoot, 'app/src', sourceSet, 'res/xml')
  await mkdir(directory, { recursive: true })
  await writeFile(join(directory, `${RESOURCE_NAME}.xml`), xml)
}

/** Makes Android trust user-installed CAs, which self-hosted servers need, and forbids cleartext. */
export default function withNetworkSecurity(config: ExpoConfig): ExpoConfig {
  const configWithResources = withDangerousMod(config, [
    'android',
    async (mod) => {
      await writeSecurityConfig(mod.modRequest.platformProjectRoot, 'main')
      await writeSecurityConfig(mod.modRequest.platformProjectRoot, 'debug')
      return mod
    },
  ])
  return withAndroidManifest(configWithResources, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`
    return mod
  })
}
