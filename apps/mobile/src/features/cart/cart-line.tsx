import { type CartItem, routes, term } from '@printmarket/contract'
import { formatCount } from '@printmarket/domain'
import { router } from 'expo-router'
import MinusIcon from 'lucide-react-native/icons/minus'
import PaperclipIcon from 'lucide-react-native/icons/paperclip'
import PencilIcon from 'lucide-react-native/icons/pencil'
import PlusIcon from 'lucide-react-native/icons/plus'
import TrashIcon from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useAction } from '@/data/use-action'
import { pickDocument } from '@/platform/pick-file'
import { Button } from '@/ui/button'
import { useConfirm } from '@/ui/confirm'
import { IconButton } from '@/ui/icon-button'
import { Column, Inline } from '@/ui/layout'
import { ErrorNotice, Notice } from '@/ui/notice'
import { Text } from '@/ui/text'
import { makeStyles } from '@/ui/theme'
import { radius } from '@/ui/tokens'
import { Findings } from '../artworks/findings'
import { UploadStatus, useUpload } from '../artworks/upload'
import { LineSummary } from '../orders/line-summary'
import { LargerForLess } from './larger-for-less'

const refreshes = [routes.getCart]

function Stepper({
  item: { qty, fewer, more },
  busy,
  onChange,
}: {
  item: CartItem
  busy: boolean
  onChange: (qty: number) => void
}): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Inline gap="none" style={styles.stepper}>
      <IconButton
        icon={MinusIcon}
        label={t('cart.fewer')}
        disabled={busy || !fewer}
        onPress={() => fewer && onChange(fewer)}
      />
      <Text strong center style={styles.qty}>
        {formatCount(qty)}
      </Text>
      <IconButton
        icon={PlusIcon}
        label={t('cart.more')}
        disabled={busy || !more}
        onPress={() => more && onChange(more)}
      />
    </Inline>
  )
}

export function CartLine({ item }: { item: CartItem }): ReactNode {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const update = useAction(routes.updateCartItem, { refreshes })
  const remove = useAction(routes.removeCartItem, { refreshes })
  const { id, listingId } = item
  const name = term(item.productName)
  const setQty = (qty: number): void => update.mutate({ id, body: { qty } })

  const upload = useUpload((artwork) => update.mutate({ id, body: { artworkId: artwork.id } }))

  const edit = (): void =>
    router.push({ pathname: '/customise/[id]', params: { id: listingId, lineId: id } })
  const attach = (): void => upload.start(pickDocument)
  const isStepped = item.available && listingId !== null
  const lacksArtwork = item.available && !item.artwork && !item.proof

  async function askToRemove(): Promise<void> {
    const question = {
      title: t('cart.removeTitle', { name }),
      text: t(item.artwork ? 'cart.removeText' : 'cart.removeBare'),
      confirmLabel: t('ui.remove'),
      danger: true,
    }
    if (!item.available || (await confirm(question))) remove.mutate({ id })
  }

  return (
    <Column>
      <LineSummary line={item} withoutQty={isStepped} />
      {[item.artwork, item.backArtwork].map(
        (file, side) => file && <Findings key={side} brief attachment={file} />,
      )}
      {lacksArtwork && (
        <Inline>
          <Text grow size="label" color="muted">
            {t('cart.noArtwork')}
          </Text>
          <Button
            small
            kind="quiet"
            icon={PaperclipIcon}
            label={t('cart.addArtwork')}
            spokenLabel={t('cart.addArtworkTo', { name })}
            onPress={listingId ? edit : attach}
          />
        </Inline>
      )}
      {!item.available && (
        <Notice tone="red" text={t(listingId ? 'cart.unavailable' : 'cart.quoteClosed')} />
      )}
      <LargerForLess quote={item.largerForLess} onTake={setQty} />
      <UploadStatus upload={upload} />
      <ErrorNotice error={update.error ?? remove.error} />
      <Inline between>
        {isStepped ? <Stepper item={item} busy={update.isPending} onChange={setQty} /> : <View />}
        <Inline gap="none">
          {listingId ? (
            <IconButton
              icon={PencilIcon}
              color="muted"
              label={t('cart.editItem', { name })}
              onPress={edit}
            />
          ) : (
            item.available &&
            !lacksArtwork && (
              <IconButton
                icon={PaperclipIcon}
                color="muted"
                label={t('cart.attach')}
                onPress={attach}
              />
            )
          )}
          <IconButton
            icon={TrashIcon}
            color="muted"
            label={t('cart.removeItem', { name })}
            disabled={remove.isPending}
            onPress={askToRemove}
          />
        </Inline>
      </Inline>
    </Column>
  )
}

const useStyles = makeStyles((colors) => ({
  stepper: { borderWidth: 1, borderRadius: radius.control, borderColor: colors.outline },
  qty: { minWidth: 48 },
}))
