import type { EmissionFactor } from '@scopebook/emissions'
import { useEffect, useEffectEvent, useState } from 'react'
import type { FactorCatalogue } from './factor-catalogue'

const subscribers = new Set<(factorId: string) => void>()

export function emitFactorCreated(factorId: string): void {
  subscribers.forEach((subscriber) => subscriber(factorId))
}

/** Gives the factor form's result to a screen below it in the stack, once `catalogue` holds it. */
export function useFactorCreatedListener(
  catalogue: FactorCatalogue,
  listener: (factor: EmissionFactor) => void,
): void {
  const [createdId, setCreatedId] = useState('')
  useEffect(() => {
    subscribers.add(setCreatedId)
    return () => void subscribers.delete(setCreatedId)
  }, [])

  const availableId = catalogue.factorsById.get(createdId)?.id
  const notifyListener = useEffectEvent((id: string) => {
    const factor = catalogue.factorsById.get(id)
    if (factor) listener(factor)
  })
  useEffect(() => {
    if (availableId) notifyListener(availableId)
  }, [availableId])
}
