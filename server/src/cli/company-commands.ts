import type { Command } from 'commander'
import { listCompanies } from '../features/companies/company-service'
import { createCompanyWithAdmin } from '../features/users/account-service'
import { createAction, parseCountry, parseEmail, parseName } from './command-helpers'

interface CreateCompanyOptions {
  name: string
  country: string
  adminEmail: string
  adminName: string
}

export function addCompanyCommands(program: Command): void {
  program.commandsGroup('Companies:')

  program
    .command('create-company')
    .description("create a company and its first admin, and print the admin's generated password")
    .requiredOption('--name <name>', "the company's name", parseName)
    .requiredOption('--country <code>', 'ISO 3166-1 alpha-2 code, such as DE', parseCountry)
    .requiredOption('--admin-email <address>', "the admin's e-mail address", parseEmail)
    .requiredOption('--admin-name <name>', "the admin's full name", parseName)
    .action(
      createAction((database, { name, country, adminEmail, adminName }: CreateCompanyOptions) =>
        createCompanyWithAdmin(
          database,
          { name, country },
          { email: adminEmail, fullName: adminName },
        ),
      ),
    )

  program
    .command('list-companies')
    .description('list the companies with their member counts')
    .action(createAction(async (database) => ({ items: await listCompanies(database) })))
}
