import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Column } from '@/ui/layout'
import { useIsWide } from '@/ui/theme'

/** Designs, and the controls that make them: side by side where there is room, and otherwise under them. */
export function TwoPanes({
  stage,
  children,
}: {
  stage: ReactNode
  children: ReactNode
}): ReactNode {
  const wide = useIsWide()
  return (
    <Column gap="xl" style={wide && styles.beside}>
      {stage ? <Column grow={wide}>{stage}</Column> : null}
      <Column gap="lg" style={wide && styles.controls}>
        {children}
      </Column>
    </Column>
  )
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
  controls: { width: '42%', maxWidth: 400 },
})
