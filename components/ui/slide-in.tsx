import { useEffect, type PropsWithChildren, type ReactElement } from 'react'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { MOTION_DURATION_MS } from '@/lib/theme/tokens'

const SLIDE_DISTANCE = 32

/** Slides its content up on mount. Reanimated skips the motion if the system asks for less. */
export function SlideIn({ children }: PropsWithChildren): ReactElement {
  const offset = useSharedValue(SLIDE_DISTANCE)
  useEffect(() => offset.set(withTiming(0, { duration: MOTION_DURATION_MS })), [offset])
  const style = useAnimatedStyle(() => ({
    flexShrink: 1,
    transform: [{ translateY: offset.get() }],
  }))
  return <Animated.View style={style}>{children}</Animated.View>
}
