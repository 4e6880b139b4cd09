import { LIMITS } from '@scopebook/emissions'
import type { ReactElement } from 'react'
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
import type { PhotoPicker } from './use-photo-picker'

const SOURCES = {
  camera: { label: 'Camera', icon: 'camera-outline', subject: 'the camera' },
  library: { label: 'Library', icon: 'images-outline', subject: 'your photos' },
} as const satisfies Record<PhotoSource, { label: string; icon: IconName; subject: string }>

interface SourceButtonProps {
  source: PhotoSource
  picker: PhotoPicker
}

function SourceButton({ source, picker }: SourceButtonProps): ReactElement {
  const { busySource } = picker
  const { label, icon } = SOURCES[source]
  const colors = useColors()
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busySource === source}
      disabled={busySource !== undefined}
      onPress={() => picker.open(source)}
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
  picker: PhotoPicker
  onChange: (photos: EntryPhoto[]) => void
}

export function PhotoField({ photos, picker, onChange }: PhotoFieldProps): ReactElement {
  return (
    <Section title="Evidence photos" detail={`${photos.length} of ${LIMITS.photoCount}`}>
      <View className="gap-3">
        {/* Above the buttons, since the row may be the last thing in view. */}
        {picker.error === 'failed' && (
          <Notice
            tone="danger"
            title="Couldn’t add a photo."
            message="Try another one, or free up space on this phone."
          />
        )}
        {typeof picker.error === 'object' && <DeniedNotice source={picker.error.deniedSource} />}
        <PhotoGallery
          photos={photos}
          onRemove={(removedIndex) => onChange(photos.filter((_, index) => index !== removedIndex))}
        >
          {photos.length < LIMITS.photoCount && (
            <>
              <SourceButton source="camera" picker={picker} />
              <SourceButton source="library" picker={picker} />
            </>
          )}
        </PhotoGallery>
      </View>
    </Section>
  )
}
