import { deliveryMethods, distanceFiltersKm } from '@printmarket/domain'
import type { ReactNode } from 'react'
import { useController, useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Rows, Section } from '@/ui/card'
import { ChoiceChips } from '@/ui/chip'
import { CheckRow, SwitchRow } from '@/ui/choice-list'
import { FormField } from '@/ui/form-field'
import { Inline } from '@/ui/layout'
import { ErrorNotice } from '@/ui/notice'
import { FieldNote } from '@/ui/text-field'
import { PlacePicker } from '../location/place-picker'
import type { ShopForm } from './shop-form'

type Props = { form: ShopForm }

const asEdit = { shouldDirty: true, shouldValidate: true }

function PlaceFields({ form: { control, setValue } }: Props): ReactNode {
  const { t } = useTranslation()
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] })
  const { errors } = useFormState({ control, name: 'lat' })
  return (
    <Section title={t('shops.form.place')} hint={t('shops.form.placeHint')}>
      <PlacePicker
        value={lat === undefined || lng === undefined ? null : { lat, lng }}
        error={errors.lat && t('location.picker.required')}
        onChange={(point, area) => {
          for (const axis of ['lat', 'lng'] as const) setValue(axis, point[axis], asEdit)
          if (area)
            for (const part of ['locality', 'city'] as const) setValue(part, area[part], asEdit)
        }}
      />
      <FormField
        control={control}
        name="address"
        label={t('shops.form.address')}
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <Inline align="flex-start" gap="md">
        {(['locality', 'city'] as const).map((name) => (
          <FormField
            key={name}
            grow
            control={control}
            name={name}
            label={t(`shops.form.${name}`)}
            autoCapitalize="words"
          />
        ))}
      </Inline>
    </Section>
  )
}

function RadiusFields({ form: { control, setValue } }: Props): ReactNode {
  const { t } = useTranslation()
  const radius = useWatch({ control, name: 'radiusKm' })
  return (
    <Section title={t('shops.form.reach')} hint={t('shops.form.reachHint')}>
      <FormField
        hideLabel
        control={control}
        name="radiusKm"
        label={t('shops.form.radius')}
        after={t('shops.form.km')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <ChoiceChips
        label={t('shops.form.radiusChoices')}
        choices={distanceFiltersKm.map((km) => ({
          value: String(km),
          label: t('shops.form.distance', { km }),
        }))}
        value={radius}
        onChange={(km) => setValue('radiusKm', km, asEdit)}
      />
    </Section>
  )
}

function MethodFields({ form: { control } }: Props): ReactNode {
  const { t } = useTranslation()
  const { field: offered, fieldState } = useController({ control, name: 'deliveryMethods' })
  const { field: offline } = useController({ control, name: 'acceptsOffline' })
  return (
    <Section title={t('shops.form.methods')}>
      <Rows>
        {deliveryMethods.map((method) => (
          <CheckRow
            key={method}
            title={t(`shops.form.${method}`)}
            detail={t(`shops.form.${method}Detail`)}
            checked={offered.value.includes(method)}
            onChange={(checked) =>
              offered.onChange(
                deliveryMethods.filter((one) =>
                  one === method ? checked : offered.value.includes(one),
                ),
              )
            }
          />
        ))}
      </Rows>
      <FieldNote error={fieldState.error && t('shops.form.noMethod')} />
      <Rows>
        <SwitchRow
          title={t('shops.form.offline')}
          detail={t('shops.form.offlineDetail')}
          checked={offline.value}
          onChange={offline.onChange}
        />
      </Rows>
    </Section>
  )
}

/** The same fields open a shop and change it. The children follow its address. */
export function ShopFields({ form, children }: Props & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <FormField
        control={form.control}
        name="shopName"
        label={t('shops.form.name')}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <FormField
        control={form.control}
        name="shopPhone"
        label={t('shops.form.phone')}
        hint={t('shops.form.phoneHint')}
        autoComplete="tel"
        inputMode="tel"
      />
      <PlaceFields form={form} />
      {children}
      <RadiusFields form={form} />
      <MethodFields form={form} />
    </>
  )
}

/** Why saving failed. A missing place or method takes no focus, so its own note may be out of sight. */
export function ShopProblem({ form, error }: Props & { error: Error | null }): ReactNode {
  const { t } = useTranslation()
  const { errors } = useFormState({ control: form.control })
  const missing =
    (errors.lat && t('shops.form.noPlace')) ?? (errors.deliveryMethods && t('shops.form.noMethod'))
  return <ErrorNotice error={missing ? { message: missing } : error} />
}
