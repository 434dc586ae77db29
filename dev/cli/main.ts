import { existsSync } from 'node:fs'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import type { ShortcutReply, ShortcutRequest } from '@noria/core/adapters/shortcutMailbox'
import { addAbortListener } from '@noria/core/lib/abort'
import { NoriaError, toNoriaError } from '@noria/core/lib/error'
import { createService, type Service } from '@noria/core/service'
import { startShortcutHost } from '@noria/core/shortcuts/host'
import { buildFailureReply } from '@noria/core/shortcuts/runShortcut'
import { createMemoryMailbox } from '../memory/mailbox'
import { createShutdownSignal } from '../node/lifecycle'
import { createNodePlatform } from '../node/platform'

type LineHandler = (line: string, stopSignal: AbortSignal) => Promise<ShortcutReply>

/** Returns the id of the endpoint that the S3_* variables describe. */
async function saveConfiguration(service: Service, env: NodeJS.ProcessEnv): Promise<string> {
  if (env.S3_TIMEOUT_SEC?.trim())
    await service.settings.updateSettings({ timeoutSec: Number(env.S3_TIMEOUT_SEC) })
  const endpoint = await service.endpoints.saveEndpoint({
    name: 'Command line',
    url: env.S3_URL ?? '',
    accessKeyId: env.S3_ACCESS_KEY_ID ?? '',
    secretKey: env.S3_SECRET_KEY ?? '',
    region: env.S3_REGION,
    addressing: env.S3_ADDRESSING?.trim() || undefined,
  })
  return endpoint.id
}

function parseLine(line: string): Pick<ShortcutRequest, 'action' | 'params'> | undefined {
  try {
    const { action, params } = JSON.parse(line)
    return { action, params }
  } catch {
    return undefined
  }
}

async function createLineHandler(service: Service): Promise<LineHandler> {
  const endpointId = await saveConfiguration(service, process.env)
  const mailbox = createMemoryMailbox()
  await startShortcutHost(service, mailbox)

  return async (line, stopSignal) => {
    const request = parseLine(line)
    if (!request)
      return buildFailureReply(
        new NoriaError('invalid_input', { hint: 'Each line must be one JSON object.' }),
      )
    const { reply, cancel } = mailbox.submitRequest({ ...request, endpointId })
    return reply.finally(addAbortListener(stopSignal, () => cancel('user')))
  }
}

/** Answers every request with the Editor's message for the invalid setting. */
function createRejectingHandler(cause: unknown): LineHandler {
  const { code, message, hint = message } = toNoriaError(cause)
  console.error(`Check the S3_* environment variables: ${hint}`)
  process.exitCode = 1
  return async () => ({ ok: false, code, message: hint })
}

async function runCommand(): Promise<void> {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'noria-shortcut-'))
  const service = createService(createNodePlatform(temporaryDirectory))
  const handleLine = await createLineHandler(service).catch(createRejectingHandler)

  // Like Stop in Shortcuts: the running request is cancelled and cleans up before the exit.
  const stopSignal = createShutdownSignal()
  for await (const line of createInterface({ input: process.stdin, signal: stopSignal })) {
    if (stopSignal.aborted) break
    if (line.trim()) console.log(JSON.stringify(await handleLine(line.trim(), stopSignal)))
  }

  const hasDownloads = existsSync(join(temporaryDirectory, 'shortcuts'))
  if (!hasDownloads) await rm(temporaryDirectory, { recursive: true, force: true })
  if (stopSignal.aborted) process.exit(130)
}

void runCommand()
