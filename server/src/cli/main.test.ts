import { expect, it } from 'vitest'
import { runCli } from '../../test/processes'

const NO_SETTINGS = {}

it('lists the commands without a database', async () => {
  const { exitCode, stdout } = await runCli(NO_SETTINGS, '--help')

  expect(exitCode).toBe(0)
  expect(stdout).toMatch(/create-company[^]*create-user[^]*reset-password/)
})

it("describes a command's options", async () => {
  const { stdout } = await runCli(NO_SETTINGS, 'create-user', '--help')

  expect(stdout).toMatch(/--email <address>[^]*--name <name>[^]*--company-id <id>/)
})

it('names a missing option', async () => {
  const { exitCode, stderr } = await runCli(NO_SETTINGS, 'disable-user')

  expect(exitCode).toBe(1)
  expect(stderr).toContain("required option '--email <address>' not specified")
})

it('has no default database address', async () => {
  const { exitCode, stderr } = await runCli(NO_SETTINGS, 'list-users')

  expect(exitCode).toBe(1)
  expect(stderr).toContain('DATABASE_URL')
})
