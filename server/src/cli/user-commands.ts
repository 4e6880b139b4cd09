import type { Command } from 'commander'
import { getCompany } from '../features/companies/company-service'
import {
  createAccount,
  disableAccount,
  enableAccount,
  getAccount,
  grantAdmin,
  linkAccount,
  listAccounts,
  unlinkAccount,
} from '../features/users/account-service'
import { resetPassword } from '../features/users/password-service'
import { createAction, createEmailOption, parseId, parseName } from './command-helpers'

const ACCOUNT_CHANGES = [
  { name: 'unlink-user', description: 'remove a user from their company', run: unlinkAccount },
  { name: 'grant-admin', description: 'make a member an admin of their company', run: grantAdmin },
  {
    name: 'disable-user',
    description: "refuse a user's sign-ins and requests",
    run: disableAccount,
  },
  { name: 'enable-user', description: 'let a disabled user sign in again', run: enableAccount },
]

export function addUserCommands(program: Command): void {
  program.commandsGroup('Users:')

  program
    .command('create-user')
    .description('create a user, and print the generated password')
    .addOption(createEmailOption())
    .requiredOption('--name <name>', "the user's full name", parseName)
    .option('--company-id <id>', 'link the user to this company, with view only', parseId)
    .action(
      createAction((database, options: { email: string; name: string; companyId?: string }) =>
        createAccount(
          database,
          { email: options.email, fullName: options.name },
          options.companyId ?? null,
        ),
      ),
    )

  program
    .command('list-users')
    .description('list the users, except erased ones')
    .option('--company-id <id>', "list only this company's members", parseId)
    .action(
      createAction(async (database, { companyId }: { companyId?: string }) => {
        const company = companyId ? await getCompany(database, companyId) : undefined
        return { items: await listAccounts(database, company?.id) }
      }),
    )

  program
    .command('link-user')
    .description('link an unlinked user to a company, with view only')
    .addOption(createEmailOption())
    .requiredOption('--company-id <id>', "the company's id, from list-companies", parseId)
    .action(
      createAction((database, { email, companyId }: { email: string; companyId: string }) =>
        linkAccount(database, email, companyId),
      ),
    )

  for (const { name, description, run } of ACCOUNT_CHANGES) {
    program
      .command(name)
      .description(description)
      .addOption(createEmailOption())
      .action(createAction((database, { email }: { email: string }) => run(database, email)))
  }

  program
    .command('reset-password')
    .description("print a new generated password, and end the user's sessions")
    .addOption(createEmailOption())
    .action(
      createAction(async (database, { email }: { email: string }) => {
        const account = await getAccount(database, email)
        return { userId: account.id, password: await resetPassword(database, account) }
      }),
    )
}
