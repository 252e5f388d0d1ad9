import { languages } from '@printmarket/contract'
import LanguagesIcon from 'lucide-react-native/icons/languages'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/ui/card'
import { ChoiceChips } from '@/ui/chip'
import { Icon } from '@/ui/icon'
import { Inline } from '@/ui/layout'
import { Text } from '@/ui/text'
import { toast } from '@/ui/toast'
import { chooseLanguage, languageNames, useLanguage } from './current-language'

export function LanguageChips(): ReactNode {
  const { t } = useTranslation()
  return (
    <ChoiceChips
      label={t('language.title')}
      choices={languages.map((value) => ({ value, label: languageNames[value] }))}
      value={useLanguage()}
      onChange={(chosen) =>
        void chooseLanguage(chosen).catch(() => toast.error(t('language.failed')))
      }
    />
  )
}

export function LanguageSetting(): ReactNode {
  const { t } = useTranslation()
  return (
    <Card>
      <Inline wrap between>
        <Inline gap="md">
          <Icon icon={LanguagesIcon} color="muted" />
          <Text>{t('language.title')}</Text>
        </Inline>
        <LanguageChips />
      </Inline>
      <Text size="caption" color="muted">
        {t('language.note')}
      </Text>
    </Card>
  )
}
