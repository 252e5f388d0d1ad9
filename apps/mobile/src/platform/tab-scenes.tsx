import type { Tabs } from 'expo-router/js-tabs'
import type { ComponentProps } from 'react'

/** How a tab that has been left is put away. A phone's own way needs no help. */
export const tabScenes: Pick<ComponentProps<typeof Tabs>, 'screenLayout'> = {}
