import { type Role, ROLES } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { ChoiceField } from '@/components/kit'
import { t } from '@/lang/i18n'

/** Seller or owner, with what the chosen one may do. */
const RoleField = ({ value, onChange }: { value: Role; onChange: (role: Role) => void }): ReactElement => (
  <ChoiceField
    label={t('settings.role')}
    layout="fill"
    options={[...ROLES].reverse().map((role) => ({ value: role, label: t(`settings.${role}`) }))}
    hint={t(`settings.${value}Can`)}
    value={value}
    onChange={onChange}
  />
)

export default RoleField
