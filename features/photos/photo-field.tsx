import { LIMITS } from '@scopebook/emissions'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { ActivityIndicator, Pressable, View } from 'react-native'
import { Section } from '@/components/layout/section'
import { Button } from '@/components/ui/button'
import { Icon, type IconName } from '@/components/ui/icon'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import type { EntryPhoto } from '@/features/queue/queued-entry'
import { useAdapters, type PhotoSource } from '@/lib/device/adapters'
import { useColors } from '@/lib/theme/theme'
import { PhotoGallery } from './photo-gallery'

const SOURCES = {
  camera: { label: 'Camera', icon: 'camera-outline', subject: 'the camera' },
  library: { label: 'Library', icon: 'images-outline', subject: 'your photos' },
} as const satisfies Record<PhotoSource, { label: string; icon: IconName; subject: string }>

interface SourceButtonProps {
  source: PhotoSource
  /** The source whose photos are being picked or compressed. */
  busySource: PhotoSource | undefined
  onPress: (source: PhotoSource) => void
}

function SourceButton({ source, busySource, onPress }: SourceButtonProps): ReactElement {
  const { label, icon } = SOURCES[source]
  const colors = useColors()
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busySource === source}
      disabled={busySource !== undefined}
      onPress={() => onPress(source)}
      className="min-h-20 min-w-20 items-center justify-center gap-1 rounded-xl border border-dashed border-muted px-2 active:opacity-70"
    >
      {busySource === source ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name={icon} size={22} color="primary" />
      )}
      <Text variant="caption" weight="semibold" color="primary">
        {label}
      </Text>
    </Pressable>
  )
}

function DeniedNotice({ source }: { source: PhotoSource }): ReactElement {
  const { openSettings } = useAdapters()
  return (
    <View className="gap-2">
      <Notice
        tone="warning"
        icon="lock-closed-outline"
        title={`Scopebook can’t use ${SOURCES[source].subject}.`}
        message="Allow it in Settings to attach evidence, or save this entry without photos."
      />
      <Button
        variant="secondary"
        icon="settings-outline"
        label="Open settings"
        onPress={openSettings}
      />
    </View>
  )
}

interface PhotoFieldProps {
  photos: EntryPhoto[]
  onChange: (photos: EntryPhoto[]) => void
}

export function PhotoField({ photos, onChange }: PhotoFieldProps): ReactElement {
  const { pickPhotos, photoStore } = useAdapters()
  const [busySource, setBusySource] = useState<PhotoSource>()
  const [problem, setProblem] = useState<{ deniedSource: PhotoSource } | 'failed'>()

  // The user may remove a photo or edit another field while a photo is being compressed.
  const latestProps = useRef({ photos, onChange })
  useEffect(() => {
    latestProps.current = { photos, onChange }
  })

  async function addPhotos(source: PhotoSource): Promise<void> {
    const freeCount = LIMITS.photoCount - photos.length
    const pickedUris = await pickPhotos(source, freeCount)
    if (pickedUris === 'denied') return setProblem({ deniedSource: source })

    // One at a time, since a decoded photo takes tens of megabytes. Some pickers ignore the limit.
    const added: EntryPhoto[] = []
    for (const pickedUri of pickedUris.slice(0, freeCount)) {
      await photoStore.add(pickedUri).then(
        (uri) => added.push({ uri }),
        () => setProblem('failed'),
      )
    }
    if (added.length > 0) latestProps.current.onChange([...latestProps.current.photos, ...added])
  }

  function handleSourcePress(source: PhotoSource): void {
    setProblem(undefined)
    setBusySource(source)
    addPhotos(source)
      .catch(() => setProblem('failed'))
      .finally(() => setBusySource(undefined))
  }

  return (
    <Section title="Evidence photos" detail={`${photos.length} of ${LIMITS.photoCount}`}>
      <View className="gap-3">
        {/* Above the buttons, since the row may be the last thing in view. */}
        {problem === 'failed' && (
          <Notice
            tone="danger"
            title="Couldn’t add a photo."
            message="Try another one, or free up space on this phone."
          />
        )}
        {typeof problem === 'object' && <DeniedNotice source={problem.deniedSource} />}
        <PhotoGallery
          photos={photos}
          onRemove={(removedIndex) => onChange(photos.filter((_, index) => index !== removedIndex))}
        >
          {photos.length < LIMITS.photoCount && (
            <>
              <SourceButton source="camera" busySource={busySource} onPress={handleSourcePress} />
              <SourceButton source="library" busySource={busySource} onPress={handleSourcePress} />
            </>
          )}
        </PhotoGallery>
      </View>
    </Section>
  )
}
