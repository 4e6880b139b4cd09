import { adminProcedure, createRouter } from '../../api/trpc'
import { createListSchema } from '../../lib/output-schemas'
import { memberSchema, updateMemberSchema } from './member-schemas'
import { listMembers, updateMember } from './member-service'

export const memberRouter = createRouter({
  list: adminProcedure
    .output(createListSchema(memberSchema))
    .query(async ({ ctx }) => ({ items: await listMembers(ctx.database, ctx.actor) })),

  update: adminProcedure
    .input(updateMemberSchema)
    .output(memberSchema)
    .mutation(({ ctx, input }) => updateMember(ctx.database, ctx.actor, input)),
})
