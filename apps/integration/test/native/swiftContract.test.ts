// No Swift compiler runs here. These check the syntax, and every name that TypeScript depends on.
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage } from '@ast-grep/napi'
import { ACTION_NAMES, CATALOGUE, LINK_KINDS } from '@noria/core/operations/catalogue'
import { ACLS } from '@noria/core/s3/acl'

registerDynamicLanguage({ swift })

const APP_DIRECTORY = join(__dirname, '../../../mobile')
const SWIFT_DIRECTORY = join(APP_DIRECTORY, 'app-intents')
const SWIFT_FILES = readdirSync(SWIFT_DIRECTORY, { recursive: true }).filter(
  (path) => path !== 'Actions',
)
const PARAMETER_TYPES = {
  text: 'String',
  integer: 'Int',
  file: 'IntentFile',
  acl: 'AclOption',
  linkKind: 'LinkKindOption',
}
const RESULT_TYPES = {
  none: undefined,
  text: 'String',
  textList: '[String]',
  file: 'IntentFile',
  url: 'URL',
}

const readSwift = (path) => readFileSync(join(SWIFT_DIRECTORY, path), 'utf8')
const findCaptures = (text, pattern) => Array.from(text.matchAll(pattern), (match) => match[1])
const getStructName = (action) => `${action[0].toUpperCase()}${action.slice(1)}Intent`

/** The parser marks a missing token with an empty leaf, not with an ERROR node. */
function findSyntaxErrors(node) {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')
  return isError
    ? [`line ${node.range().start.line + 1}`]
    : node.children().flatMap(findSyntaxErrors)
}

function parseParameters(source) {
  const declarations = parse('swift', source)
    .root()
    .findAll({ rule: { kind: 'property_declaration', regex: '^@Parameter' } })
  return declarations.map((node) => {
    const [, title, name, type] = /title: "(.*?)".*var (\w+): (\S+)/s.exec(node.text())
    const isVerbatim = node
      .text()
      .includes(
        'capitalizationType: .none, autocorrect: false, smartQuotes: false, smartDashes: false',
      )
    return { title, name, type, isVerbatim }
  })
}

it.each(SWIFT_FILES)('%s is Swift that parses', (path) => {
  expect(path).toMatch(/\.swift$/)
  expect(findSyntaxErrors(parse('swift', readSwift(path)).root())).toEqual([])
})

it.each(['struct A { func b() { }', 'let a = b(1, 2'])('the syntax check catches %j', (source) => {
  expect(findSyntaxErrors(parse('swift', source).root())).not.toEqual([])
})

it('has one intent for each action', () => {
  expect(readdirSync(join(SWIFT_DIRECTORY, 'Actions')).sort()).toEqual(
    ACTION_NAMES.map((action) => `${getStructName(action)}.swift`).sort(),
  )
})

it('keeps the action and parameter names that saved shortcuts store', () => {
  const signatures = ACTION_NAMES.map(
    (action) => `${action}(${CATALOGUE[action].parameters.map(({ name }) => name)})`,
  )
  expect(signatures).toEqual([
    'listBuckets()',
    'createBucket(bucket,acl)',
    'deleteBucket(bucket)',
    'listFiles(bucket,prefix,max)',
    'uploadFile(bucket,key,file,acl)',
    'downloadFile(bucket,key)',
    'deleteFile(bucket,key)',
    'setBucketAcl(bucket,acl)',
    'setFileAcl(bucket,key,acl)',
    'getFileLink(bucket,key,kind,expiresSec)',
  ])
})

describe.each(ACTION_NAMES)('the intent for %s', (action) => {
  const { title, description, parameters, result } = CATALOGUE[action]
  const source = readSwift(`Actions/${getStructName(action)}.swift`)

  it('has the catalogue’s name, title and description', () => {
    expect(source).toContain(`struct ${getStructName(action)}: AppIntent`)
    expect(source).toContain(`ShortcutRun(action: "${action}", endpointId: endpoint.id)`)
    expect(source).toContain(`title: LocalizedStringResource = "${title}"`)
    expect(findCaptures(source, /IntentDescription\(\s*"(.*)"/g)).toEqual([description])
  })

  it('declares an Endpoint and the catalogue’s parameters', () => {
    expect(parseParameters(source)).toEqual([
      { title: 'Endpoint', name: 'endpoint', type: 'EndpointEntity', isVerbatim: false },
      ...parameters.map((parameter) => ({
        title: parameter.title,
        name: parameter.name,
        type: PARAMETER_TYPES[parameter.type] + (parameter.isOptional ? '?' : ''),
        isVerbatim: parameter.type === 'text',
      })),
    ])
  })

  it('sends each parameter under its own name', () => {
    const sentEntries = findCaptures(source, /("\w+": \w+)/g)
    const expectedEntries = parameters.flatMap(({ name, type }) =>
      type === 'file'
        ? ['"file": inputUrl', '"fileName": file', '"mimeType": file']
        : `"${name}": ${name}`,
    )
    expect(sentEntries).toEqual(expectedEntries)
  })

  it('puts required parameters in its sentence, and optional ones below', () => {
    const listNames = (isOptional) =>
      parameters
        .filter((parameter) => Boolean(parameter.isOptional) === isOptional)
        .map(({ name }) => name)
    expect(findCaptures(source, /\\\(\\\.\$(\w+)\)/g).sort()).toEqual(
      ['endpoint', ...listNames(false)].sort(),
    )
    expect(findCaptures(source, /^ +\\\.\$(\w+)$/gm)).toEqual(listNames(true))
  })

  it('returns the catalogue’s result type', () => {
    expect(findCaptures(source, /ReturnsValue<(.+)>/g)[0]).toBe(RESULT_TYPES[result])
  })
})

it.each([
  ['AclOption.swift', ACLS],
  ['LinkKindOption.swift', LINK_KINDS],
])('%s has the values that TypeScript accepts', (path, expected) => {
  expect(findCaptures(readSwift(path), /case \w+ = "(.*)"/g)).toEqual(expected)
})

describe('the bridge', () => {
  const swiftSource = readSwift('ShortcutBridge.swift')
  const typeScriptSource = readFileSync(
    join(APP_DIRECTORY, 'src/adapters/shortcutBridge.ts'),
    'utf8',
  )
  const formatSignatures = (text, pattern) =>
    Array.from(
      text.matchAll(pattern),
      ([, name, parameters]) => `${name}(${parameters.replace(/: \w+|\s/g, '')})`,
    )

  it('has the functions and arguments that TypeScript calls', () => {
    const declared = formatSignatures(swiftSource, /AsyncFunction\("(\w+)"\) \{\s*\((.*?)\)/g)
    expect(declared).toHaveLength(5)
    expect(formatSignatures(typeScriptSource, /bridge\.(?!addListener)(\w+)\((.*?)\)/g)).toEqual(
      declared,
    )
  })

  it('has the module and event names that TypeScript uses', () => {
    expect(findCaptures(swiftSource, /(?:Name|Events)\("(\w+)"\)/g)).toEqual(
      findCaptures(typeScriptSource, /\('(\w+)'/g),
    )
  })

  it('empties the shared URL cache', () => {
    expect(swiftSource).toContain('URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0')
  })
})

it.each([
  ['ShortcutRequest', ['id', 'action', 'endpointId', 'params']],
  ['ShortcutCancellation', ['user', 'deadline', 'id', 'reason']],
  ['MailboxMessages', ['requests', 'cancellations']],
  ['DownloadedFile', ['path', 'name', 'mimeType']],
])('%s has the JSON names of the protocol', (structName, expected) => {
  const [body] = findCaptures(
    readSwift('ShortcutMessages.swift'),
    new RegExp(`struct ${structName}:(.*?)\\n}`, 'gs'),
  )
  expect(findCaptures(body, /(?:let|var|case) (\w+)/g)).toEqual(expected)
})

it('imports Expo at the access level of the generated files', () => {
  const imports = findCaptures(
    SWIFT_FILES.map(readSwift).join(''),
    /^(.*import (?:Expo|React).*)$/gm,
  )
  expect(imports.sort()).toEqual([
    'import React',
    'internal import Expo',
    'internal import ExpoModulesCore',
  ])
})

it('starts React Native with the labels of its installed header', () => {
  const header = readFileSync(
    join(
      APP_DIRECTORY,
      '../../node_modules/react-native/Libraries/AppDelegate/RCTRootViewFactory.h',
    ),
    'utf8',
  )
  const [declaration] = findCaptures(header, /initializeReactHostWithLaunchOptions:(.*?);/gs)
  const [call] = findCaptures(readSwift('ReactRuntime.swift'), /initializeReactHost\((.*)/gs)
  expect(findCaptures(call, /(\w+):/g)).toEqual([
    'launchOptions',
    ...findCaptures(declaration, /(\w+):/g),
  ])
})

it('uses the iOS 27 API only behind the compiler guard', () => {
  const unguardedSource = SWIFT_FILES.map(readSwift)
    .join('')
    .replace(/#if compiler\(>=6\.4\).*?#endif/gs, '')
  expect(unguardedSource).not.toMatch(/LongRunningIntent|performBackgroundTask/)
})
