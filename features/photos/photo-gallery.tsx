import type { UseQueryResult } from '@tanstack/react-query'
import { useState, type PropsWithChildren, type ReactElement } from 'react'
import { ActivityIndicator, Image, Pressable, View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import type { EntryPhoto } from '@/features/queue/queued-entry'
import { isNetworkError } from '@/lib/api/errors'
import { useColors } from '@/lib/theme/theme'
import { PhotoViewer, type ViewedPhotos } from './photo-viewer'
import { useDisplayUris } from './use-display-uris'

const IMAGE_STYLE = { width: '100%', height: '100%' } as const

interface ThumbnailProps {
  label: string
  query: UseQueryResult<string>
  onOpen: (uri: string) => void
}

function ThumbnailContent({ query }: Pick<ThumbnailProps, 'query'>): ReactElement {
  const colors = useColors()
  if (query.data) {
    return <Image source={{ uri: query.data }} resizeMethod="resize" style={IMAGE_STYLE} />
  }
  if (!query.error || query.isFetching) return <ActivityIndicator color={colors.muted} />
  const isOffline = isNetworkError(query.error)
  return (
    <>
      <Icon name={isOffline ? 'cloud-offline-outline' : 'refresh-outline'} color="muted" />
      <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1}>
        {isOffline ? 'Offline' : 'Unavailable'}
      </Text>
    </>
  )
}

function Thumbnail({ label, query, onOpen }: ThumbnailProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={query.error && !query.data ? `Load ${label} again` : `View ${label}`}
      aria-busy={query.isPending}
      onPress={() => (query.data ? onOpen(query.data) : void query.refetch())}
      className="h-20 w-20 items-center justify-center gap-1 overflow-hidden rounded-xl border border-border bg-surface active:opacity-70"
    >
      <ThumbnailContent query={query} />
    </Pressable>
  )
}

function RemoveButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`Remove ${label}`}
      onPress={() => onPress()}
      className="absolute -right-2 -top-2 h-11 w-11 items-end p-1 active:opacity-70"
    >
      <View className="h-6 w-6 items-center justify-center rounded-full border-2 border-background bg-foreground">
        <Icon name="close" size={14} color="background" />
      </View>
    </Pressable>
  )
}

interface PhotoGalleryProps extends PropsWithChildren {
  photos: EntryPhoto[]
  /** Without it the gallery is read-only. */
  onRemove?: (index: number) => void
}

/** Thumbnails that open the full-screen viewer. `children` follow them in the same row. */
export function PhotoGallery({ photos, onRemove, children }: PhotoGalleryProps): ReactElement {
  const queries = useDisplayUris(photos)
  const [viewed, setViewed] = useState<ViewedPhotos>()

  function openViewer(uri: string): void {
    const uris = queries.flatMap(({ data }) => data ?? [])
    setViewed({ uris, initialIndex: uris.indexOf(uri) })
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {queries.map((query, index) => (
        <View key={JSON.stringify(photos[index])}>
          <Thumbnail label={`photo ${index + 1}`} query={query} onOpen={openViewer} />
          {onRemove && (
            <RemoveButton label={`photo ${index + 1}`} onPress={() => onRemove(index)} />
          )}
        </View>
      ))}
      {children}
      {viewed && <PhotoViewer {...viewed} onClose={() => setViewed(undefined)} />}
    </View>
  )
}
