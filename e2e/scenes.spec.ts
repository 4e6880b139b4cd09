import { readdirSync } from 'node:fs'
import { expect, test } from '@playwright/test'
import { SCENES } from './scenes'

/** '(app)/entries/[id]/index.tsx' gives '/entries/[id]'. */
function toRoute(filePath: string) {
  const segments = filePath.replace(/\.tsx$/, '').split(/[\\/]/)
  return `/${segments.filter((segment) => !/^(\(.*\)|index)$/.test(segment)).join('/')}`
}

test('every route has a scene', () => {
  const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map(toRoute)

  expect(new Set(SCENES.map(({ route }) => route))).toEqual(new Set(routes))
})
