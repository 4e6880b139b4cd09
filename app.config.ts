import type { ConfigContext, ExpoConfig } from 'expo/config'

export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    extra: { ...config.extra, apiUrl: process.env.API_URL, apiPort: process.env.PORT ?? '4000' },
  }
}
