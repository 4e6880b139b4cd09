import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useAdapters, type PhotoViewerProps } from '@/lib/device/adapters'
import { useColors } from '@/lib/theme/theme'

export type ViewedPhotos = Pick<PhotoViewerProps, 'uris' | 'initialIndex'>

export function PhotoViewer(props: Omit<PhotoViewerProps, 'Header'>): ReactElement {
  const { PhotoViewer: Viewer } = useAdapters()
  const colors = useColors()
  const insets = useSafeAreaInsets()

  // The viewer's own header has no label on its button and ignores Android's status bar.
  function renderHeader({ imageIndex }: { imageIndex: number }): ReactElement {
    return (
      <View
        className="flex-row items-center justify-between pb-1 pl-4 pr-2"
        style={{ paddingTop: insets.top + 4, backgroundColor: colors.overlay }}
      >
        <Text weight="semibold" color="on-brand" role="heading">
          {`Photo ${imageIndex + 1} of ${props.uris.length}`}
        </Text>
        <IconButton icon="close" label="Close photo" color="on-brand" onPress={props.onClose} />
      </View>
    )
  }

  return <Viewer {...props} Header={renderHeader} />
}
