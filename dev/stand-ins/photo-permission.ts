const STORAGE_KEY = 'scopebook.photoPermission'

export function isPhotoPermissionDenied(): boolean {
  return localStorage.getItem(STORAGE_KEY) === 'denied'
}

export function setPhotoPermissionDenied(isDenied: boolean): void {
  localStorage.setItem(STORAGE_KEY, isDenied ? 'denied' : 'granted')
  window.dispatchEvent(new Event('storage'))
}

export function subscribeToPhotoPermission(listener: () => void): () => void {
  window.addEventListener('storage', listener)
  return () => window.removeEventListener('storage', listener)
}

/** Stands in for the app's page in the system's settings. */
export function openBrowserSettings(): void {
  if (window.confirm('Allow Scopebook to use the camera and photos?')) {
    setPhotoPermissionDenied(false)
  }
}
