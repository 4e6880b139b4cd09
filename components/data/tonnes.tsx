import type { ReactElement } from 'react'
import { useFormat } from '@/lib/format/use-format'
import { Text } from '../ui/text'

/** An amount at the end of a list row. */
export function Tonnes({ co2eKg }: { co2eKg: number }): ReactElement {
  const { formatTonnes } = useFormat()
  return <Text variant="small" weight="semibold">{`${formatTonnes(co2eKg)} t`}</Text>
}
