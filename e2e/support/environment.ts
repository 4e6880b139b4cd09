import { tmpdir } from 'node:os'
import path from 'node:path'
import which from 'which'

export const API_PORT = process.env.E2E_API_PORT ?? '4090'
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8090'
export const API_URL = `http://localhost:${API_PORT}`

const instanceName = `scopebook_e2e_${API_PORT}`
const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432',
)
databaseUrl.pathname = `/${instanceName}`

export const SERVER_ENVIRONMENT = {
  DATABASE_URL: databaseUrl.href,
  MEDIA_DIRECTORY: path.join(tmpdir(), instanceName),
}

function findChromium() {
  const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean)
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.')
  return executablePath
}

export const CHROMIUM_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
}
