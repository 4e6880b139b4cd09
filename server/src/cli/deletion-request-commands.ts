import { Option, type Command } from 'commander'
import { readStorageConfig } from '../config'
import { deletionRequestStatus } from '../db/schema'
import type { DeletionRequest } from '../features/deletion-requests/deletion-request-schemas'
import {
  createDeletionRequest,
  listDeletionRequests,
} from '../features/deletion-requests/deletion-request-service'
import {
  AMBIGUOUS_MENTION_ACTIONS,
  completeDeletionRequest,
  type ErasureInput,
} from '../features/deletion-requests/erasure-service'
import { getAccount } from '../features/users/account-service'
import { createFileStore } from '../lib/file-store'
import { createAction, createEmailOption, parseId } from './command-helpers'

export function addDeletionRequestCommands(program: Command): void {
  program.commandsGroup('Deletion requests:')

  program
    .command('list-deletion-requests')
    .description('list the deletion requests, oldest first')
    .addOption(
      new Option('--status <status>', 'list only this status').choices(
        deletionRequestStatus.enumValues,
      ),
    )
    .action(
      createAction(async (database, { status }: Partial<Pick<DeletionRequest, 'status'>>) => ({
        items: await listDeletionRequests(database, status),
      })),
    )

  program
    .command('create-deletion-request')
    .description('record a request for a user who cannot sign in')
    .addOption(createEmailOption())
    .action(
      createAction(async (database, { email }: { email: string }) =>
        createDeletionRequest(database, (await getAccount(database, email)).id),
      ),
    )

  program
    .command('complete-deletion-request')
    .description("erase the user's name and e-mail irreversibly; also reads MEDIA_DIRECTORY")
    .requiredOption('--id <id>', "the request's id, from list-deletion-requests", parseId)
    .addOption(
      new Option(
        '--ambiguous-mentions <action>',
        'what to do where the name may be ordinary text, such as "May"',
      ).choices(AMBIGUOUS_MENTION_ACTIONS),
    )
    .action(
      createAction((database, input: ErasureInput) => {
        const fileStore = createFileStore(readStorageConfig(process.env).MEDIA_DIRECTORY)
        return completeDeletionRequest({ database, fileStore }, input)
      }),
    )
}
