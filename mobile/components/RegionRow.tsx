import { DISTANCE_UNITS } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { t } from '@/lang/i18n'
import { zoneNameOf } from '@/utils/format'
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from '@/utils/languages'
import {
  countryName,
  countryOptions,
  CURRENCY_OPTIONS,
  type Region,
  unitsOf,
  zoneIn,
  zoneOptions,
} from '@/utils/region'
import { Button, ChoiceField, ListRow, Row, SelectField, Sheet, Text } from './kit'

interface Props {
  region: Region
  /** Currency and distance can no longer change. */
  locked?: boolean
  /** Answers whether the new region was taken, and so whether the sheet may close. */
  onSave: (region: Region, edited: Partial<Region>) => Promise<boolean>
}

const RegionSheet = ({ region, locked, onSave, onClose }: Props & { onClose: () => void }): ReactElement => {
  const [edited, setEdited] = useState<Partial<Region>>({})
  const draft = { ...region, ...edited }
  const change = (part: Partial<Region>): void => setEdited({ ...edited, ...part })
  const save = async (): Promise<void> => {
    if (await onSave(draft, edited)) {
      onClose()
    }
  }
  return (
    <Sheet
      visible
      title={t('settings.region')}
      onClose={onClose}
      unsaved={JSON.stringify(draft) !== JSON.stringify(region)}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <SelectField
        label={t('settings.country')}
        options={countryOptions()}
        value={draft.country}
        onChange={(country) =>
          change({ country, time_zone: zoneIn(country, draft.time_zone), ...(locked ? {} : unitsOf(country)) })
        }
      />
      <SelectField
        label={t('settings.zone')}
        options={zoneOptions(draft)}
        value={draft.time_zone}
        onChange={(time_zone) => change({ time_zone })}
      />
      <Row gap="md">
        <SelectField
          flex
          label={t('settings.currency')}
          disabled={locked}
          options={CURRENCY_OPTIONS}
          value={draft.currency}
          onChange={(currency) => change({ currency })}
        />
        <SelectField
          flex
          label={t('settings.unit')}
          disabled={locked}
          options={DISTANCE_UNITS.map((value) => ({ value, label: t(`settings.${value}`) }))}
          value={draft.distance_unit}
          onChange={(distance_unit) => change({ distance_unit })}
        />
      </Row>
      {locked && <Text variant="caption">{t('settings.unitsLocked')}</Text>}
      <ChoiceField
        label={t('settings.storeLanguage')}
        layout="fill"
        options={LANGUAGE_OPTIONS}
        value={draft.language}
        onChange={(language) => change({ language })}
      />
    </Sheet>
  )
}

/** A business's country, zone, currency, unit and language in one row, which opens a sheet to change them. */
const RegionRow = (props: Props): ReactElement => {
  const [open, setOpen] = useState(false)
  const { country, time_zone, currency, distance_unit, language } = props.region
  const facts = [zoneNameOf(time_zone), currency, t(`settings.${distance_unit}`), LANGUAGE_NAMES[language]]
  return (
    <>
      <ListRow icon="earth" title={countryName(country)} subtitle={facts.join(' · ')} onPress={() => setOpen(true)} />
      {open && <RegionSheet {...props} onClose={() => setOpen(false)} />}
    </>
  )
}

export default RegionRow
