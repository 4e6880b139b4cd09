import { eq } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { postLogin } from '../../test/auth-client'
import { createTestCompany, createTestUser } from '../../test/fixtures'
import { runCli, runCliForJson } from '../../test/processes'
import { startTestServer } from '../../test/test-server'
import { companies } from '../db/schema'

const server = await startTestServer()

function buildArguments({ name = 'Łódź Textiles', country = 'pl', email = 'ola@lodz.test' }) {
  const companyOptions = ['--name', name, '--country', country]
  return ['create-company', ...companyOptions, '--admin-email', email, '--admin-name', 'Ola Wójcik']
}

describe('create-company', () => {
  it('prints a password with which the admin signs in', async () => {
    const created = await runCliForJson(server, ...buildArguments({ email: 'Ola@Lodz.test' }))

    const { body } = await postLogin(server, 'ola@lodz.test', created.password)

    expect(body.user).toMatchObject({
      id: created.userId,
      fullName: 'Ola Wójcik',
      companyId: created.companyId,
      companyName: 'Łódź Textiles',
      companyCountry: 'PL',
      permissions: { isAdmin: true },
    })
  })

  it('creates no company when the e-mail is taken', async () => {
    const { email } = await createTestUser(server)

    const result = await runCli(server, ...buildArguments({ name: 'Second', email }))

    expect(result).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: 'A user with this email already exists\n',
    })
    expect(await server.database.$count(companies, eq(companies.name, 'Second'))).toBe(0)
  })

  it('names the option that has an invalid value', async () => {
    await expect(runCliForJson(server, ...buildArguments({ country: 'XX' }))).rejects.toThrow(
      "option '--country <code>' argument 'XX' is invalid. Expected an ISO 3166-1 alpha-2",
    )
  })
})

describe('list-companies', () => {
  it('prints each company with its member count', async () => {
    const company = await createTestCompany(server)
    await company.createMember()

    const { items } = await runCliForJson(server, 'list-companies')

    expect(items.find(({ id }) => id === company.companyId)).toMatchObject({
      name: 'Test AG',
      memberCount: 2,
    })
  })
})
