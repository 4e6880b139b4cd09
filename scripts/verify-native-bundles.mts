import { readdir, readFile, stat } from 'node:fs/promises'
import path from 'node:path'

const MAX_BUNDLE_BYTES = 10_000_000
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|server)\/|node_modules\/sql\.js\//

/** Fails if a bundle from `expo export` is too large, or holds a development or server module. */
async function verifyBundle(platform: string): Promise<void> {
  const directory = path.join('dist/_expo/static/js', platform)
  const fileName = (await readdir(directory)).find((name) => name.endsWith('.hbc'))
  if (!fileName) throw new Error(`${directory} holds no Hermes bundle`)
  const bundlePath = path.join(directory, fileName)

  const { sources }: { sources: string[] } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'))
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source))
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}`)
  }

  const { size } = await stat(bundlePath)
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`)
  }
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/`,
  )
}

await verifyBundle('ios')
await verifyBundle('android')
