import { Command } from 'commander'
import { runEntryPoint } from '../lib/process-lifecycle'
import { addCompanyCommands } from './company-commands'
import { addDeletionRequestCommands } from './deletion-request-commands'
import { addMediaCommands } from './media-commands'
import { addUserCommands } from './user-commands'

const program = new Command('scopebook')
  .description(
    'The back office of Scopebook. Reads DATABASE_URL. Prints a result as JSON on standard ' +
      'output, or an error on standard error with exit code 1.',
  )
  .showHelpAfterError('Add --help for usage.')

addCompanyCommands(program)
addUserCommands(program)
addDeletionRequestCommands(program)
addMediaCommands(program)

await runEntryPoint(async () => {
  await program.parseAsync()
})
