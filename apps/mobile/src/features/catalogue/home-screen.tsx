import { Redirect } from 'expo-router'
import type { ReactNode } from 'react'
import { Screen } from '@/ui/screen'
import { tabsOf, useChosenSide } from '../navigation/sides'

export function HomeScreen(): ReactNode {
  const [side = 'customer'] = useChosenSide()
  if (side !== 'customer') return <Redirect href={tabsOf[side][0].path} />
  return <Screen title="Home">{null}</Screen>
}
