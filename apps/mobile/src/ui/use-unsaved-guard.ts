import { router, useNavigation, usePreventRemove } from 'expo-router'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler } from 'react-native'
import { useBackButton } from '@/platform/use-back-button'
import { useConfirm } from './confirm'

/** Asks before a screen with unsaved changes is left. Gives a function that leaves without asking, as after a save. */
export function useUnsavedGuard(hasChanges: boolean): (leave: () => void) => void {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const navigation = useNavigation()
  const [leaving, setLeaving] = useState<{ leave: () => void }>()
  const guarded = hasChanges && !leaving
  function ask(leave: () => void): void {
    const question = {
      title: t('ui.unsaved.title'),
      text: t('ui.unsaved.text'),
      confirmLabel: t('ui.unsaved.leave'),
      cancelLabel: t('ui.unsaved.stay'),
      danger: true,
    }
    void confirm(question).then((agreed) => agreed && leave())
  }
  usePreventRemove(guarded, ({ data }) =>
    // Left to itself, dispatch names this screen as the source, and an outer stack ignores that.
    ask(() =>
      setLeaving({ leave: () => navigation.dispatch({ source: undefined, ...data.action }) }),
    ),
  )
  // With no screen to go back to, the router lets Android close the app unasked.
  useBackButton(guarded, () => {
    if (router.canGoBack()) return false
    ask(() => BackHandler.exitApp())
    return true
  })
  // The guard must be down, which takes a render, before the screen can go.
  useEffect(() => leaving?.leave(), [leaving])
  return (leave) => setLeaving({ leave })
}
