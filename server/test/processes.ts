import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'
import { onTestFinished } from 'vitest'

export const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))

/** The child sees `environment` and PATH only, and ends with the test. */
export function startProcess(command, commandArguments, environment = {}, cwd = SERVER_DIRECTORY) {
  const child = spawn(command, commandArguments, {
    cwd,
    env: { PATH: process.env.PATH, ...environment },
  })
  onTestFinished(() => void child.kill('SIGKILL'))

  const output = { stdout: '', stderr: '' }
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text))
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text))
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }))

  /** Resolves to the first match of `pattern` in standard output; rejects if the process ends first. */
  function waitForOutput(pattern) {
    return new Promise((resolve, reject) => {
      const checkOutput = () => pattern.test(output.stdout) && resolve(pattern.exec(output.stdout))
      checkOutput()
      child.stdout.on('data', checkOutput)
      result.then(() => reject(new Error(`Exited before ${pattern}: ${output.stderr}`)), reject)
    })
  }

  return { child, result, waitForOutput }
}

export function startEntryPoint(sourcePath, environment, commandArguments = []) {
  const nodeArguments = ['--import', 'tsx', sourcePath, ...commandArguments]
  return startProcess(process.execPath, nodeArguments, environment)
}

/** Starts the production entry point on a test server's database, as if behind a proxy. */
export async function startProductionServer(server, environment = {}) {
  const serverProcess = startEntryPoint('src/main.ts', {
    DATABASE_URL: server.databaseUrl,
    MEDIA_DIRECTORY: server.mediaDirectory,
    PORT: '0',
    TRUST_PROXY: '1',
    ...environment,
  })
  const [, port] = await serverProcess.waitForOutput(/"port":(\d+)/)
  return { ...serverProcess, url: `http://127.0.0.1:${port}` }
}

/** Runs the back office against a test server. Resolves to `{ exitCode, stdout, stderr }`. */
export function runCli(server, ...commandArguments) {
  const environment = { DATABASE_URL: server.databaseUrl, MEDIA_DIRECTORY: server.mediaDirectory }
  return startEntryPoint('src/cli/main.ts', environment, commandArguments).result
}

/** Resolves to the command's JSON output, or throws its standard error. */
export async function runCliForJson(server, ...commandArguments) {
  const { exitCode, stdout, stderr } = await runCli(server, ...commandArguments)
  if (exitCode !== 0) throw new Error(stderr)
  return JSON.parse(stdout)
}
