import { calculateTargetProgress } from '@scopebook/emissions'
import { screen } from '@testing-library/react-native'
import { refuseWith } from '@/test/fake-api'
import { buildUser } from '@/test/fixtures'
import { press, renderApp, typeInto } from '@/test/render-app'

const TARGET = { baseYear: 2023, targetYear: 2033, reductionPercent: 50, scopes: [1, 2] }
const YEAR_TOTALS = [
  { year: 2023, isPartial: false, scopes: [{ scope: 1, co2eKg: 525_000 }] },
  { year: 2024, isPartial: false, scopes: [{ scope: 1, co2eKg: 472_500 }] },
  { year: 2025, isPartial: true, scopes: [{ scope: 1, co2eKg: 100_000 }] },
]

function renderTarget(
  url,
  { target, disclosedBaseYear = null, user, set = (input) => input } = {},
) {
  const progress = target ? calculateTargetProgress(target, YEAR_TOTALS) : null
  const handlers = {
    target: { get: () => ({ progress, yearTotals: YEAR_TOTALS }), set, delete: () => target },
    disclosures: { get: () => ({ values: { baseYear: disclosedBaseYear } }) },
  }
  return renderApp(url, { user, handlers })
}

describe('the target screen', () => {
  it('summarises the latest complete year', async () => {
    await renderTarget('/target', { target: TARGET })

    expect(
      await screen.findByText('2024 was 10% below 2023, and 26.25 t under the path.'),
    ).toBeOnTheScreen()
  })

  it('marks an unfinished year as partial', async () => {
    await renderTarget('/target', { target: TARGET })
    expect(await screen.findAllByText('Partial')).toHaveLength(1)
  })

  it('tells a viewer who can set a target', async () => {
    await renderTarget('/target', { user: buildUser() })
    expect(await screen.findByText('Ask your company admin to set one.')).toBeOnTheScreen()
  })
})

describe('the target form', () => {
  it('proposes the base year of the disclosures', async () => {
    await renderTarget('/target/edit', { disclosedBaseYear: 2024 })
    expect(await screen.findByRole('button', { name: 'Base year: 2024' })).toBeOnTheScreen()
  })

  it('echoes 525 t to 190 t as a reduction of 63.8%', async () => {
    await renderTarget('/target/edit')
    await press('Tonnes', 'radio')

    await typeInto('Emissions in the target year (tCO₂e)', '190')

    expect(screen.getByText('From 525.00 t to 190.00 t, a reduction of 63.8%.')).toBeOnTheScreen()
  })

  it('saves a new target', async () => {
    const { api } = await renderTarget('/target/edit')
    await typeInto('Target year', '2033')
    await typeInto('Reduction (%)', '50')
    await press('Save target')

    await screen.findByText('Target saved')

    expect(api.listInputs('target.set')).toEqual([TARGET])
  })

  it('keeps the exact percentage when another field is edited', async () => {
    const target = { ...TARGET, reductionPercent: 63.8095238095238 }
    const { api } = await renderTarget('/target/edit', { target })
    await typeInto('Target year', '2035')
    await press('Save target')

    await screen.findByText('Target saved')

    expect(api.listInputs('target.set')).toEqual([{ ...target, targetYear: 2035 }])
  })

  it.each([
    ['Target year', '2023', 'Enter a year from 2024 to 2100.'],
    ['Reduction (%)', '120', 'Enter a percentage above 0, up to 100.'],
  ])('refuses %s of %s', async (label, text, expected) => {
    await renderTarget('/target/edit', { target: TARGET })
    await typeInto(label, text)

    await press('Save target')

    expect(await screen.findByText(expected)).toBeOnTheScreen()
  })

  it('keeps what was typed when saving fails', async () => {
    await renderTarget('/target/edit', { target: TARGET, set: refuseWith(500, 'INTERNAL_ERROR') })
    await typeInto('Target year', '2040')
    await press('Save target')

    await screen.findByText(/went wrong/)

    expect(screen.getByLabelText('Target year')).toHaveDisplayValue('2040')
  })

  it('deletes the target after a confirmation', async () => {
    const { api } = await renderTarget('/target/edit', { target: TARGET })
    await press('Delete target')
    await press('Delete')

    await screen.findByText('Target deleted')

    expect(api.listInputs('target.delete')).toHaveLength(1)
  })
})
