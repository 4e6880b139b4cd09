import { resolveApiUrl } from './api-url'

it("uses the bundler's host in development", () => {
  const settings = { apiPort: '4000', bundlerAddress: 'laptop.local:8081', isRelease: false }
  expect(resolveApiUrl(settings)).toBe('http://laptop.local:4000')
})

it('uses the configured address without its trailing slash', () => {
  expect(resolveApiUrl({ apiUrl: 'https://api.example/', isRelease: true })).toBe(
    'https://api.example',
  )
})

it.each(['http://api.example', undefined])('refuses %s in a release build', (apiUrl) => {
  expect(() => resolveApiUrl({ apiUrl, isRelease: true })).toThrow('https://')
})
