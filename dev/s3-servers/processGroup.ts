import { execFile, spawn } from 'node:child_process'
import { mkdtempSync, openSync, readFileSync } from 'node:fs'
import { rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout } from 'node:timers/promises'
import { promisify } from 'node:util'
import { findProgram } from '../node/findProgram'

const STARTUP_TIMEOUT_MS = 90_000

/** The processes of one server, with a scratch directory as their home and working directory. */
export type ProcessGroup = {
  directory: string
  /** Variables for every later process of the group. */
  env: NodeJS.ProcessEnv
  startProcess(command: string, args: string[]): void
  /** Returns standard output. */
  runCommand(command: string, args: string[]): Promise<string>
  addCleanup(cleanup: () => unknown): void
  /** Repeats `attempt` until it resolves. On timeout, throws with the end of the processes' log. */
  waitUntilReady(attempt: () => Promise<unknown>): Promise<void>
  stop(): Promise<void>
}

export function requireProgram(command: string): void {
  if (findProgram(command)) return
  throw new Error(`${command} is not on PATH. docs/development.md lists where to get it.`)
}

export function createProcessGroup(name: string): ProcessGroup {
  const directory = mkdtempSync(join(tmpdir(), `noria-${name}-`))
  const logPath = join(directory, 'output.log')
  const logDescriptor = openSync(logPath, 'a')
  const env = { ...process.env, HOME: directory, AWS_EC2_METADATA_DISABLED: 'true' }
  const cleanups: (() => unknown)[] = [() => rm(directory, { recursive: true, force: true })]
  let hasExited = false

  return {
    directory,
    env,
    addCleanup: (cleanup) => void cleanups.unshift(cleanup),
    startProcess(command, args) {
      requireProgram(command)
      const child = spawn(command, args, {
        cwd: directory,
        env,
        stdio: ['ignore', logDescriptor, logDescriptor],
      })
      const exit = new Promise((resolve) => child.on('close', resolve)).then(
        () => (hasExited = true),
      )
      cleanups.unshift(() => {
        child.kill('SIGKILL')
        return exit
      })
    },
    async runCommand(command, args) {
      requireProgram(command)
      const options = { cwd: directory, env, timeout: STARTUP_TIMEOUT_MS }
      return (await promisify(execFile)(command, args, options)).stdout
    },
    async waitUntilReady(attempt) {
      const deadline = Date.now() + STARTUP_TIMEOUT_MS
      while (!hasExited && Date.now() < deadline) {
        const [result] = await Promise.allSettled([attempt()])
        if (result.status === 'fulfilled') return
        await setTimeout(100)
      }
      throw new Error(`${name} did not start:\n${readFileSync(logPath, 'utf8').slice(-2000)}`)
    },
    async stop() {
      for (const cleanup of cleanups.splice(0)) await cleanup()
    },
  }
}
