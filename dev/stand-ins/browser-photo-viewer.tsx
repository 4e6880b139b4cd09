import { useState, type ReactElement } from 'react'
import { Image, Modal, Pressable, StyleSheet, View } from 'react-native'
import type { PhotoViewerProps } from '@/lib/device/adapters'

/** A click shows the next photo, as a swipe does on a phone. */
export function BrowserPhotoViewer({
  uris,
  initialIndex,
  Header,
  onClose,
}: PhotoViewerProps): ReactElement {
  const [index, setIndex] = useState(initialIndex)
  return (
    <Modal onRequestClose={onClose}>
      <View style={{ flex: 1, backgroundColor: 'black' }}>
        <Pressable
          role="button"
          aria-label="Next photo"
          onPress={() => setIndex((index + 1) % uris.length)}
          style={StyleSheet.absoluteFill}
        >
          <Image source={{ uri: uris[index] }} resizeMode="contain" style={{ flex: 1 }} />
        </Pressable>
        <Header imageIndex={index} />
      </View>
    </Modal>
  )
}
