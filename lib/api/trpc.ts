import { createTRPCClient, httpLink, type TRPCClient } from '@trpc/client'
import { createTRPCContext } from '@trpc/tanstack-react-query'
import type { SendRequest } from './transport'
import type { AppRouter } from './types'

export const { TRPCProvider, useTRPC, useTRPCClient } = createTRPCContext<AppRouter>()

export function createApiClient(send: SendRequest): TRPCClient<AppRouter> {
  return createTRPCClient<AppRouter>({
    links: [
      httpLink({
        url: '/trpc',
        fetch: (path, init) =>
          send(String(path), {
            method: init?.method,
            headers: init?.headers as Record<string, string>,
            body: init?.body,
          }),
      }),
    ],
  })
}
