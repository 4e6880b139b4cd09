import { useMemo, type ReactElement } from 'react'
import ImageViewing from 'react-native-image-viewing'
import type { PhotoViewerProps } from './adapters'

export function DevicePhotoViewer({
  uris,
  initialIndex,
  Header,
  onClose,
}: PhotoViewerProps): ReactElement {
  // The library measures an image again whenever its object changes.
  const images = useMemo(() => uris.map((uri) => ({ uri })), [uris])
  return (
    <ImageViewing
      visible
      images={images}
      imageIndex={initialIndex}
      HeaderComponent={Header}
      onRequestClose={onClose}
    />
  )
}
