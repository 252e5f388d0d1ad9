import { type Attachment, sayFinding } from '@printmarket/contract'
import { type Finding, needsTick } from '@printmarket/domain'
import CheckIcon from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/ui/badge'
import { Column, Inline } from '@/ui/layout'
import { Notice } from '@/ui/notice'

const tones = { note: 'neutral', warning: 'amber', serious: 'red' } as const

export function FindingNotice({
  finding,
  children,
}: {
  finding: Finding
  children?: ReactNode
}): ReactNode {
  return (
    <Notice
      tone={tones[finding.severity]}
      title={sayFinding(finding, 'title')}
      text={sayFinding(finding)}
    >
      {children}
    </Notice>
  )
}

/** What the check of an attached file found, and whether the customer ticked. `brief` gives only the headings. */
export function Findings({
  attachment: { check, accepted },
  brief,
}: {
  attachment: Attachment
  brief?: boolean
}): ReactNode {
  const { t } = useTranslation()
  const findings = check?.findings.filter(({ severity }) => !brief || severity !== 'note') ?? []
  if (findings.length === 0) return null
  const tick =
    needsTick(findings) &&
    (accepted ? (
      <Badge icon={CheckIcon} label={t('artworks.check.ticked')} />
    ) : (
      <Badge tone="amber" label={t('artworks.check.notTicked')} />
    ))
  if (brief)
    return (
      <Inline wrap gap="xs">
        {findings.map((finding) => (
          <Badge
            key={finding.code}
            tone={tones[finding.severity]}
            label={sayFinding(finding, 'title')}
          />
        ))}
        {tick}
      </Inline>
    )
  return (
    <Column gap="sm">
      {findings.map((finding) => (
        <FindingNotice key={finding.code} finding={finding}>
          {finding.severity === 'serious' && tick}
        </FindingNotice>
      ))}
    </Column>
  )
}
