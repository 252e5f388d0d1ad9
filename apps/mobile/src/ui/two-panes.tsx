import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Column } from './layout'
import { useIsWide } from './theme'

/** A screen's main part and a narrower one: side by side where there is room, and otherwise one under the other. */
export function TwoPanes({
  stage,
  gap = 'md',
  children,
}: {
  stage: ReactNode
  /** Between the parts of the stage. */
  gap?: 'md' | 'xl'
  children: ReactNode
}): ReactNode {
  const wide = useIsWide()
  return (
    <Column gap="xl" style={wide && styles.beside}>
      {stage ? (
        <Column gap={gap} grow={wide}>
          {stage}
        </Column>
      ) : null}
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
