import type { EmissionFactor } from '@scopebook/emissions'
import { useEffect, useEffectEvent } from 'react'

type Listener = (factor: EmissionFactor) => void

const listeners = new Set<Listener>()

export function emitFactorCreated(factor: EmissionFactor): void {
  listeners.forEach((listener) => listener(factor))
}

/** Gives the factor form's result to a screen below it in the stack. */
export function useFactorCreatedListener(listener: Listener): void {
  const handleCreated = useEffectEvent(listener)
  useEffect(() => {
    const subscriber: Listener = (factor) => handleCreated(factor)
    listeners.add(subscriber)
    return () => void listeners.delete(subscriber)
  }, [])
}
