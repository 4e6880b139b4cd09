import type { DecimalSeparator } from '@scopebook/emissions'
import { createContext, type ComponentType } from 'react'
import { useRequiredContext } from '../use-required-context'

type Unsubscribe = () => void

/** One value in the system's secure storage. */
export interface TokenStore {
  read: () => Promise<string | null>
  write: (value: string) => Promise<void>
  clear: () => Promise<void>
}

export type SqlValue = string | number | null

/** Statements take effect and resolve in the order of their calls. */
export interface SqlDatabase {
  /** Runs several statements without parameters. */
  execute: (script: string) => Promise<void>
  run: (statement: string, parameters: SqlValue[]) => Promise<void>
  select: <Row>(statement: string, parameters: SqlValue[]) => Promise<Row[]>
}

export interface PickedFile {
  name: string
  byteCount: number
  /** Ready to append to a `FormData`. */
  content: Blob
}

export interface Files {
  /** Resolves to null if the user cancels. */
  pickSpreadsheet: () => Promise<PickedFile | null>
  /** Saves the response's body under `name` and opens the share sheet. */
  shareDownload: (response: Response, file: { name: string; mimeType: string }) => Promise<void>
  /** Deletes downloaded files and photos, and the pickers' copies. */
  clearCache: () => Promise<void>
}

/** Photo files. A `uri` is relative, since iOS moves the app's container. */
export interface PhotoStore {
  /** Compresses a picked photo into a file that the system never deletes. Resolves to its `uri`. */
  add: (pickedUri: string) => Promise<string>
  /** Resolves to a part for a `FormData`, or to null if the file does not exist. */
  read: (uri: string) => Promise<Blob | null>
  /** Resolves to a URI for an `Image`, or to null if the file does not exist. */
  findDisplayUri: (uri: string) => Promise<string | null>
  remove: (uri: string) => Promise<void>
  list: () => Promise<string[]>
  /** The cache of the server's photos. Both resolve to a URI for an `Image`. */
  findDownload: (key: string) => Promise<string | null>
  saveDownload: (key: string, response: Response) => Promise<string>
}

export type PhotoSource = 'camera' | 'library'

/** Shows photos full screen for as long as it is mounted. */
export interface PhotoViewerProps {
  uris: string[]
  initialIndex: number
  Header: ComponentType<{ imageIndex: number }>
  onClose: () => void
}

/** An inline calendar. Dates are ISO (`YYYY-MM-DD`). */
export interface DatePickerProps {
  value: string
  onChange: (value: string) => void
}

/** Everything that the app needs of the device. Each entry point supplies its own. */
export interface Adapters {
  apiUrl: string
  fetch: (url: string, init?: RequestInit) => Promise<Response>
  tokenStore: TokenStore
  openDatabase: () => Promise<SqlDatabase>
  subscribeToConnectivity: (listener: (isConnected: boolean) => void) => Unsubscribe
  /** Android's back button. The latest handler takes the press. */
  subscribeToBackButton: (handler: () => void) => Unsubscribe
  generateId: () => string
  decimalSeparator: DecimalSeparator
  playSuccessHaptic: () => void
  files: Files
  /** Resolves to temporary URIs, and to none if the user cancels. */
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<string[] | 'denied'>
  /** Resolves, once, to what was picked while Android had ended the app to free memory. */
  takePendingPhotos: () => Promise<string[]>
  photoStore: PhotoStore
  PhotoViewer: ComponentType<PhotoViewerProps>
  /** Opens the app's page in the system's settings. */
  openSettings: () => void
  DatePicker: ComponentType<DatePickerProps>
}

export const AdaptersContext = createContext<Adapters | null>(null)

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext, 'AdaptersContext')
}
