import { createRouter, signedInProcedure } from '../../api/trpc'
import { currentUserSchema } from './user-schemas'

export const userRouter = createRouter({
  getCurrent: signedInProcedure.output(currentUserSchema).query(({ ctx }) => ctx.session.user),
})
