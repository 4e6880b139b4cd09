import { screen } from '@testing-library/react-native'
import { LIGHT_COLORS } from '@/lib/theme/tokens'
import { renderApp } from '@/test/render-app'

it('turns classes and colour tokens into native styles', async () => {
  await renderApp('/', { user: null })

  expect(await screen.findByRole('button', { name: 'Sign in' })).toHaveStyle({
    backgroundColor: LIGHT_COLORS.primary,
    minHeight: 48,
    borderRadius: 12,
  })
})
