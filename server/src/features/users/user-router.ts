import { createRouter, signedInProcedure } from '../../api/trpc'
import { changePassword } from './password-service'
import { changePasswordSchema, currentUserSchema } from './user-schemas'

export const userRouter = createRouter({
  getCurrent: signedInProcedure.output(currentUserSchema).query(({ ctx }) => ctx.session.user),

  changePassword: signedInProcedure
    .input(changePasswordSchema)
    .output(currentUserSchema)
    .mutation(async ({ ctx, input }) => {
      const address = ctx.request.ip ?? 'unknown'
      await changePassword(ctx.database, ctx.session, { ...input, address })
      return ctx.session.user
    }),
})
