import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { IconList } from '../components/accounts/IconList'
import { SupportCard } from '../components/accounts/SupportCard'
import { Card } from '../components/ui/Card'
import { Screen } from '../components/ui/Screen'
import { ScrollContainer } from '../components/ui/ScrollContainer'
import { Text } from '../components/ui/Text'
import { spacing } from '../constants/theme'

const ICONS_BY_RULE = {
  kindness: 'heart-outline',
  looks: 'body-outline',
  nudity: 'eye-off-outline',
  harm: 'medkit-outline',
  privacy: 'lock-closed-outline',
  spam: 'megaphone-outline',
  age: 'calendar-outline',
}
const ICONS_BY_REMEDY = {
  report: 'flag-outline',
  block: 'ban-outline',
  consequences: 'shield-checkmark-outline',
}

export default function GuidelinesScreen() {
  const { t } = useTranslation('guidelines')

  const buildItems = (group, iconsByName) =>
    Object.entries(iconsByName).map(([name, icon]) => ({
      icon,
      title: t(`${group}.${name}.title`),
      text: t(`${group}.${name}.text`),
    }))

  return (
    <Screen title={t('title')}>
      <ScrollContainer>
        <Card band={{ icon: 'call', title: t('emergency.title'), text: t('emergency.text') }}>
          <Text role="heading" variant="question" style={styles.introduction}>
            {t('introduction')}
          </Text>
          <IconList items={buildItems('rules', ICONS_BY_RULE)} />
        </Card>
        <Card title={t('remediesTitle')}>
          <IconList items={buildItems('remedies', ICONS_BY_REMEDY)} />
        </Card>
        <SupportCard />
      </ScrollContainer>
    </Screen>
  )
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.lg },
})
