import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react'
import { useColorScheme, useWindowDimensions } from 'react-native'
import { DARK_COLORS, FONT_FAMILIES, LIGHT_COLORS, type Colors } from '@/lib/theme/tokens'
import {
  isPhotoPermissionDenied,
  setPhotoPermissionDenied,
  subscribeToPhotoPermission,
} from './stand-ins/photo-permission'

const MIN_WINDOW_WIDTH = 900

const FAULT_LABELS = {
  none: 'Normal',
  offline: 'Offline',
  slow: 'Slow (3 s)',
  locked: 'Period locked',
  unauthorized: 'Session refused (401)',
  forbidden: 'Forbidden (403)',
  server_error: 'Server error (500)',
}

/** The transform makes the body the containing block of modals, so they stay inside the frame. */
function buildStyleSheet(colors: Colors): string {
  return `
    html { background: ${colors.surface} }
    body { width: 390px; margin: 0 auto; transform: scale(1); outline: 1px solid ${colors.border} }
    aside { position: fixed; top: 24px; left: calc(100% + 32px); width: 200px; color: ${colors.foreground};
      font: 14px/28px ${FONT_FAMILIES.regular}, sans-serif; accent-color: ${colors.primary} }
    aside fieldset { margin: 0 0 16px; padding: 0; border: 0 }
    aside legend { color: ${colors.muted} }
    aside label { display: flex; align-items: center; gap: 8px }`
}

function FaultSwitches({ apiUrl }: { apiUrl: string }): ReactElement {
  const [fault, setFault] = useState<string | null>(null)
  const url = `${apiUrl}/dev/faults`

  useEffect(() => void requestFault(url).then(setFault), [url])

  return (
    <fieldset>
      <legend>{fault === null ? 'Server (not reached)' : 'Server, for phones too'}</legend>
      {Object.entries(FAULT_LABELS).map(([value, label]) => (
        <label key={value}>
          <input
            type="radio"
            name="fault"
            checked={fault === value}
            onChange={() => void requestFault(url, value).then(setFault)}
          />
          {label}
        </label>
      ))}
    </fieldset>
  )
}

/** Sets the fault if one is given. Resolves to the current one, or to null without a response. */
async function requestFault(url: string, fault?: string): Promise<string | null> {
  const headers = { 'Content-Type': 'application/json' }
  const init = fault ? { method: 'PUT', headers, body: JSON.stringify({ fault }) } : undefined
  const response = await fetch(url, init).catch(() => null)
  return response && (await response.json()).fault
}

/** On a wide window, puts the app in a phone-width frame with the switches beside it. */
export function DevPanel({ apiUrl }: { apiUrl: string }): ReactElement | null {
  const { width } = useWindowDimensions()
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS
  const isDenied = useSyncExternalStore(subscribeToPhotoPermission, isPhotoPermissionDenied)
  if (width < MIN_WINDOW_WIDTH) return null

  return (
    <aside aria-label="Development switches">
      <style>{buildStyleSheet(colors)}</style>
      <FaultSwitches apiUrl={apiUrl} />
      <fieldset>
        <legend>Phone</legend>
        <label>
          <input
            type="checkbox"
            checked={isDenied}
            onChange={({ target }) => setPhotoPermissionDenied(target.checked)}
          />
          Photo permission denied
        </label>
      </fieldset>
    </aside>
  )
}
