import { useNavigation, usePreventRemove } from 'expo-router'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useConfirm } from './confirm'

/** Asks before a screen with unsaved changes is left. Gives a function that leaves without asking, as after a save. */
export function useUnsavedGuard(hasChanges: boolean): (leave: () => void) => void {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const navigation = useNavigation()
  const [leaving, setLeaving] = useState<{ leave: () => void }>()
  usePreventRemove(hasChanges && !leaving, ({ data }) => {
    const question = {
      title: t('ui.unsaved.title'),
      text: t('ui.unsaved.text'),
      confirmLabel: t('ui.unsaved.leave'),
      cancelLabel: t('ui.unsaved.stay'),
      danger: true,
    }
    // Left to itself, dispatch names this screen as the source, and an outer stack ignores that.
    const leave = (): void => navigation.dispatch({ source: undefined, ...data.action })
    void confirm(question).then((agreed) => agreed && setLeaving({ leave }))
  })
  // The guard must be down, which takes a render, before the screen can go.
  useEffect(() => leaving?.leave(), [leaving])
  return (leave) => setLeaving({ leave })
}
