import { zodResolver } from '@hookform/resolvers/zod'
import { type Address, addressInput, routes } from '@printmarket/contract'
import { useLocalSearchParams } from 'expo-router'
import MapPinIcon from 'lucide-react-native/icons/map-pin'
import TrashIcon from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useApi } from '@/data/queries'
import { useAction } from '@/data/use-action'
import { Button } from '@/ui/button'
import { Section } from '@/ui/card'
import { useConfirm } from '@/ui/confirm'
import { FormField } from '@/ui/form-field'
import { goBack } from '@/ui/go-back'
import { Column, Inline } from '@/ui/layout'
import { ErrorNotice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { Empty, Loaded } from '@/ui/states'
import { useUnsavedGuard } from '@/ui/use-unsaved-guard'
import { PlacePicker } from '../location/place-picker'
import { useLocationChoice } from '../location/use-location'

const LIST = '/account/addresses'
const refreshes = [routes.listAddresses]

function AddressForm({ address, isFirst }: { address?: Address; isFirst?: boolean }): ReactNode {
  const { t } = useTranslation()
  const confirm = useConfirm()
  const [, chooseLocation] = useLocationChoice()
  const form = useForm({
    resolver: zodResolver(addressInput),
    defaultValues: address ?? {
      label: isFirst ? t('accounts.addresses.firstLabel') : '',
      line: '',
      city: '',
      postcode: '',
    },
  })
  const {
    control,
    formState: { errors, isDirty },
  } = form
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] })
  const leave = useUnsavedGuard(isDirty)
  const done = (): void => leave(() => goBack(LIST))
  const create = useAction(routes.createAddress, {
    refreshes,
    onSuccess({ id }) {
      chooseLocation({ addressId: id })
      done()
    },
  })
  const update = useAction(routes.updateAddress, { refreshes, onSuccess: done })
  const remove = useAction(routes.deleteAddress, { refreshes, onSuccess: done })
  const submit = form.handleSubmit((body) =>
    address ? update.mutate({ id: address.id, body }) : create.mutate({ body }),
  )

  async function askToRemove({ id, label }: Address): Promise<void> {
    const question = {
      title: t('accounts.addresses.removeTitle', { label }),
      text: t('accounts.addresses.removeText'),
      confirmLabel: t('ui.remove'),
      danger: true,
    }
    if (await confirm(question)) remove.mutate({ id })
  }

  return (
    <Screen
      title={t(address ? 'accounts.addresses.edit' : 'accounts.addresses.add')}
      back={LIST}
      bar={
        <>
          <ErrorNotice
            error={
              create.error ??
              update.error ??
              remove.error ??
              (errors.lat && { message: t('location.picker.required') })
            }
          />
          <Button
            label={t('accounts.addresses.save')}
            needsNetwork
            busy={create.isPending || update.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Section title={t('accounts.addresses.place')} hint={t('accounts.addresses.placeHint')}>
        <PlacePicker
          value={lat === undefined || lng === undefined ? null : { lat, lng }}
          onChange={(point, area) => {
            for (const axis of ['lat', 'lng'] as const)
              form.setValue(axis, point[axis], { shouldDirty: true, shouldValidate: true })
            if (area) form.setValue('city', area.city, { shouldValidate: true })
          }}
        />
      </Section>
      <Column gap="lg">
        <FormField
          control={control}
          name="line"
          label={t('accounts.addresses.line')}
          autoComplete="street-address"
        />
        <Inline align="flex-start" gap="md">
          <FormField
            grow
            control={control}
            name="city"
            label={t('accounts.addresses.city')}
            autoCapitalize="words"
          />
          <FormField
            grow
            control={control}
            name="postcode"
            label={t('accounts.addresses.postcode')}
            inputMode="numeric"
            autoComplete="postal-code"
          />
        </Inline>
        <FormField
          control={control}
          name="label"
          label={t('accounts.addresses.label')}
          placeholder={t('accounts.addresses.labelExample')}
          onSubmitEditing={() => submit()}
        />
      </Column>
      {address && (
        <Button
          kind="danger"
          icon={TrashIcon}
          label={t('accounts.addresses.remove')}
          needsNetwork
          busy={remove.isPending}
          onPress={() => askToRemove(address)}
        />
      )}
    </Screen>
  )
}

export function NewAddressScreen(): ReactNode {
  return <AddressForm isFirst={!useApi(routes.listAddresses).data?.items.length} />
}

export function AddressScreen(): ReactNode {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const addresses = useApi(routes.listAddresses)
  const address = addresses.data?.items.find((saved) => saved.id === id)
  if (address) return <AddressForm address={address} />
  return (
    <Screen title={t('accounts.addresses.edit')} back={LIST}>
      <Loaded query={addresses}>
        {() => <Empty icon={MapPinIcon} title={t('refusals.not_found', { ns: 'contract' })} />}
      </Loaded>
    </Screen>
  )
}
