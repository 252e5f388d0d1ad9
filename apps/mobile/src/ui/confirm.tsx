import { createContext, type ReactNode, use, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from './button'
import { Column } from './layout'
import { Sheet } from './sheet'
import { Text } from './text'

type Question = {
  title: string
  text: string
  confirmLabel: string
  cancelLabel?: string
  danger?: boolean
}
type Confirm = (question: Question) => Promise<boolean>

const ConfirmContext = createContext<Confirm>(async () => false)

/** Gives a function that asks before something that cannot be undone. A browser shows no native alert. */
export function useConfirm(): Confirm {
  return use(ConfirmContext)
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const [asked, setAsked] = useState<Question & { resolve: (agreed: boolean) => void }>()
  const confirm: Confirm = (question) =>
    new Promise((resolve) => setAsked({ ...question, resolve }))
  function answer(agreed: boolean): void {
    asked?.resolve(agreed)
    setAsked(undefined)
  }
  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Sheet open title={asked.title} onClose={() => answer(false)}>
          <Text>{asked.text}</Text>
          <Column gap="sm">
            <Button
              kind={asked.danger ? 'danger' : 'primary'}
              label={asked.confirmLabel}
              onPress={() => answer(true)}
            />
            <Button
              kind="secondary"
              label={asked.cancelLabel ?? t('ui.notNow')}
              onPress={() => answer(false)}
            />
          </Column>
        </Sheet>
      )}
    </ConfirmContext>
  )
}
