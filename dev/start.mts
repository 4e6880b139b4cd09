import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import concurrently from 'concurrently'

if (existsSync('.env')) process.loadEnvFile()

const apiPort = process.env.PORT ?? '4000'
const metroPort = process.env.METRO_PORT ?? '8081'
const previewPort = process.env.PREVIEW_PORT ?? '8082'

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run `npm ci --prefix server` first.")
  process.exit(1)
}

const databaseCheck = spawnSync('npm run --silent dev:database --prefix server', {
  shell: true,
  stdio: 'inherit',
})
if (databaseCheck.status !== 0) process.exit(1)

console.log(`Browser preview: http://localhost:${previewPort}`)
const { result } = concurrently(
  [
    { name: 'api', command: 'npm run --silent dev --prefix server' },
    {
      name: 'preview',
      command: `expo start dev --web --port ${previewPort}`,
      env: { EXPO_PUBLIC_API_PORT: apiPort, BROWSER: 'none' },
    },
    // Raw mode gives Expo the terminal, for its QR code and its keys.
    { name: 'phone', command: `expo start --port ${metroPort}`, raw: true },
  ],
  { prefix: 'name', killOthersOn: ['success', 'failure'], successCondition: 'first' },
)
await result.catch(() => (process.exitCode = 1))
