import { useTranslation } from 'react-i18next'

import { usePreference } from '../../hooks/usePreference'
import { Card } from '../ui/Card'
import { RadioGroup } from '../ui/RadioGroup'
import { Screen } from '../ui/Screen'
import { ScrollContainer } from '../ui/ScrollContainer'

/**
 * A choice for a device preference whose default is to follow the system.
 *
 * @param {object} props
 * @param {'appearance' | 'language'} props.name
 * @param {{ value: string, icon?: string }[]} props.options
 */
export function PreferenceScreen({ name, options }) {
  const { t } = useTranslation('settings')
  const [value, setValue] = usePreference(name)
  const title = t(`${name}.title`)

  return (
    <Screen title={title}>
      <ScrollContainer>
        <Card padded={false}>
          <RadioGroup
            label={title}
            value={value}
            onChange={setValue}
            options={options.map((option) => ({
              ...option,
              label: t(`${name}.${option.value}`),
              description: option.value === 'system' ? t(`${name}.systemDescription`) : undefined,
            }))}
          />
        </Card>
      </ScrollContainer>
    </Screen>
  )
}
