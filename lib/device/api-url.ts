interface ApiUrlSettings {
  /** From the API_URL environment variable at build time. */
  apiUrl?: string
  apiPort?: string
  /** `host:port` of the bundler that served the app; absent in a release build. */
  bundlerAddress?: string
  isRelease: boolean
}

/** In development the API runs on the bundler's host, so a phone needs no configuration. */
export function resolveApiUrl({
  apiUrl,
  apiPort,
  bundlerAddress,
  isRelease,
}: ApiUrlSettings): string {
  if (isRelease && !apiUrl?.startsWith('https://')) {
    throw new Error(`A release build needs an https:// API_URL, got ${apiUrl}`)
  }
  if (apiUrl) return apiUrl.replace(/\/+$/, '')
  if (!bundlerAddress) throw new Error('API_URL is not set, and the bundler address is unknown')
  return `http://${bundlerAddress.replace(/:\d+$/, '')}:${apiPort}`
}
