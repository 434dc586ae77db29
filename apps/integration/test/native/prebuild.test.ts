import { execFileSync } from 'node:child_process'
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { join } from 'node:path'

const ROOT_DIRECTORY = join(__dirname, '../../../..')
const APP_INPUTS = ['app-intents', 'app.config.ts', 'assets', 'index.ts', 'package.json', 'plugins']

let projectDirectory

function runNode(args, variables) {
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    APP_VARIANT: 'production',
    ...variables,
  }
  return execFileSync(process.execPath, args, {
    cwd: projectDirectory,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  })
}

const runExpo = (args, variables) => runNode([require.resolve('expo/bin/cli'), ...args], variables)

/** White space is removed, so that expectations do not depend on the generator's layout. */
const readOutput = (path) => readFileSync(join(projectDirectory, path), 'utf8').replace(/\s/g, '')

beforeAll(() => {
  // A copy inside the checkout, where it resolves the workspace's node_modules.
  mkdirSync(join(ROOT_DIRECTORY, '.cache'), { recursive: true })
  projectDirectory = mkdtempSync(join(ROOT_DIRECTORY, '.cache/prebuild-'))
  for (const name of APP_INPUTS)
    cpSync(join(ROOT_DIRECTORY, 'apps/mobile', name), join(projectDirectory, name), {
      recursive: true,
    })
  runExpo([
    'prebuild',
    '--no-install',
    '--template',
    join(ROOT_DIRECTORY, 'node_modules/expo/template.tgz'),
  ])
}, 180_000)

afterAll(() => rmSync(projectDirectory, { recursive: true, force: true }))

describe('iOS', () => {
  it('compiles the Swift directory into the app target', () => {
    expect(readOutput('ios/Noria.xcodeproj/project.pbxproj')).toMatch(
      /product-type\.application";fileSystemSynchronizedGroups=\(\w+\/\*app-intents\*\//,
    )
  })

  it('targets iOS 17', () => {
    expect(readOutput('ios/Noria.xcodeproj/project.pbxproj')).toContain(
      'Noria/Info.plist;IPHONEOS_DEPLOYMENT_TARGET=17.0;',
    )
  })

  it('registers the bridge module', () => {
    runNode([
      require.resolve('expo/bin/autolinking'),
      'generate-modules-provider',
      `--target=${join(projectDirectory, 'Provider.swift')}`,
      '--target-name=Noria',
      `--app-root=${projectDirectory}`,
      `--podfile-properties-file-path=${join(projectDirectory, 'ios/Podfile.properties.json')}`,
    ])
    expect(readOutput('Provider.swift').match(/\w+(?=\.self)/g)).toEqual(['ShortcutBridge'])
  })

  it('uses the scene life cycle, and exposes the factory that an intent starts', () => {
    expect(readOutput('ios/Noria/Info.plist')).toContain('<key>UIApplicationSceneManifest</key>')
    expect(readOutput('ios/Noria/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider')
  })

  it.each(['LocalNetwork', 'PhotoLibrary', 'PhotoLibraryAdd'])('explains its use of %s', (name) => {
    expect(readOutput('ios/Noria/Info.plist')).toContain(
      `<key>NS${name}UsageDescription</key><string>Noria`,
    )
  })

  it('has a privacy manifest that declares no tracking', () => {
    expect(readOutput('ios/Noria/PrivacyInfo.xcprivacy')).toContain(
      '<key>NSPrivacyTracking</key><false/>',
    )
  })
})

describe('Android', () => {
  const readManifest = () => readOutput('android/app/src/main/AndroidManifest.xml')

  it('trusts user-installed CAs, and forbids cleartext in a release', () => {
    expect(readManifest()).toContain('android:networkSecurityConfig="@xml/network_security_config"')
    expect(readOutput('android/app/src/main/res/xml/network_security_config.xml')).toMatch(
      /cleartextTrafficPermitted="false".*src="user"/,
    )
  })

  it('adds only the internet permission', () => {
    expect(readManifest().match(/(?<=permission\.)\w+(?="\/>)/g)).toEqual(['INTERNET'])
  })

  it('can be started only from the launcher', () => {
    const application = readManifest().replace(/.*<application/, '')
    expect(application.match(/(?<=intent\.action\.)\w+/g)).toEqual(['MAIN'])
  })
})

it('gives the development variant its own name and ids', () => {
  const config = JSON.parse(runExpo(['config', '--json'], { APP_VARIANT: 'development' }))
  expect(config).toMatchObject({
    name: 'Noria Dev',
    ios: { bundleIdentifier: 'app.noria.storage.dev' },
    android: { package: 'app.noria.storage.dev' },
  })
})

it('passes TELEMETRY_URL to the app', () => {
  const config = JSON.parse(
    runExpo(['config', '--json'], { TELEMETRY_URL: 'https://events.example.test/v1' }),
  )
  expect(config.extra.telemetryUrl).toBe('https://events.example.test/v1')
})
