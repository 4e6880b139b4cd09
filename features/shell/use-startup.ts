import { useEffect, useState } from 'react'
import { createTransport } from '@/lib/api/transport'
import { useAdapters, type SqlDatabase } from '@/lib/device/adapters'
import { loadSessionStore, type SessionStore } from '@/lib/session/session-store'
import { openLocalDatabase } from '@/lib/storage/local-database'

interface Startup {
  database: SqlDatabase
  session: SessionStore
}

/** Opens SQLite and restores the session. A failure is thrown to the error boundary. */
export function useStartup(): Startup | undefined {
  const adapters = useAdapters()
  const [startup, setStartup] = useState<Startup>()
  const [error, setError] = useState<unknown>()

  useEffect(() => {
    Promise.all([
      openLocalDatabase(adapters),
      loadSessionStore(adapters.tokenStore, createTransport(adapters)),
    ]).then(([database, session]) => setStartup({ database, session }), setError)
  }, [adapters])

  if (error) throw error
  return startup
}
