import type { Command } from 'commander'
import { readStorageConfig } from '../config'
import { removeUnusedPhotos, RETENTION_DAY_COUNT } from '../features/media/media-service'
import { createFileStore } from '../lib/file-store'
import { createAction } from './command-helpers'

export function addMediaCommands(program: Command): void {
  program.commandsGroup('Photos:')

  program
    .command('remove-unused-photos')
    .description(
      `remove uploads that no entry has named for ${RETENTION_DAY_COUNT} days; also reads MEDIA_DIRECTORY`,
    )
    .action(
      createAction((database) => {
        const fileStore = createFileStore(readStorageConfig(process.env).MEDIA_DIRECTORY)
        return removeUnusedPhotos({ database, fileStore })
      }),
    )
}
