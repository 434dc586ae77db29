import * as z from 'zod'
import type { ShortcutReply, ShortcutRequest } from '../adapters/shortcutMailbox'
import { formatError, toNoriaError } from '../lib/error'
import { getBaseName } from '../lib/fileNames'
import { parseInput } from '../lib/parseInput'
import {
  ACTION_NAMES,
  type ActionName,
  type ActionParameter,
  CATALOGUE,
} from '../operations/catalogue'
import { MAX_LISTED_KEYS } from '../operations/fileOperations'
import type { OperationInput } from '../operations/registry'
import type { OperationRunner, RunOptions } from '../operations/runner'

type Params = Record<string, unknown>

/** They describe the `file` parameter when its path has a generated name. */
const FILE_DETAIL_NAMES = ['fileName', 'mimeType']

const requestSchema = z
  .object({
    action: z.enum(ACTION_NAMES, `The action must be one of ${ACTION_NAMES.join(', ')}.`),
    params: z.record(z.string(), z.unknown(), 'The parameters must be an object.').nullish(),
  })
  .superRefine(({ action, params }, context) => {
    // Ignoring a misspelled parameter such as "prefx" would silently give a wrong result.
    const knownNames = CATALOGUE[action].parameters
      .map(({ name }) => name)
      .concat(FILE_DETAIL_NAMES)
    const unknownName = Object.keys(params ?? {}).find((name) => !knownNames.includes(name))
    if (unknownName !== undefined)
      context.addIssue(`${CATALOGUE[action].title} has no parameter “${unknownName}”.`)
  })

function convertParameter({ name, type }: ActionParameter, params: Params): unknown {
  const value = params[name] ?? undefined
  if (type === 'text' || typeof value !== 'string') return value
  // An empty variable in a shortcut means that the parameter is not set.
  if (value.trim() === '') return undefined
  if (type === 'integer') return /^\s*\d+\s*$/.test(value) ? Number(value) : value
  if (type === 'file')
    return {
      path: value,
      name: params.fileName || getBaseName(value),
      mimeType: params.mimeType ?? undefined,
    }
  return value
}

async function runAction(
  runOperation: OperationRunner,
  action: ActionName,
  params: Params,
  options: RunOptions,
): Promise<unknown> {
  // The casts below are safe, because every operation validates its input.
  const input: unknown = Object.fromEntries(
    CATALOGUE[action].parameters.map((parameter) => [
      parameter.name,
      convertParameter(parameter, params),
    ]),
  )
  if (action === 'listBuckets') {
    const buckets = await runOperation(action, {}, options)
    return buckets.map((bucket) => bucket.name)
  }
  if (action === 'listFiles') {
    const listInput = input as OperationInput<'listFiles'>
    const page = await runOperation(action, listInput, options)
    // A server may ignore max-keys.
    return page.objects.slice(0, listInput.max ?? MAX_LISTED_KEYS).map((object) => object.key)
  }
  return (await runOperation(action, input as OperationInput<typeof action>, options)) ?? null
}

export function buildFailureReply(cause: unknown): ShortcutReply {
  const error = toNoriaError(cause)
  return { ok: false, code: error.code, message: formatError(error) }
}

/** Never rejects. The Activity entry is stored before this resolves. */
export async function runShortcut(
  runOperation: OperationRunner,
  request: ShortcutRequest,
  options: Pick<RunOptions, 'signal' | 'onProgress' | 'explainCancellation'>,
): Promise<ShortcutReply> {
  try {
    const { action, params } = parseInput(requestSchema, request)
    const runOptions: RunOptions = {
      ...options,
      endpointId: request.endpointId,
      source: 'shortcut',
    }
    return { ok: true, value: await runAction(runOperation, action, params ?? {}, runOptions) }
  } catch (error) {
    return buildFailureReply(error)
  }
}
