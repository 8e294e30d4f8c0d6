import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { spacing } from '../../constants/theme'
import { Card } from '../ui/Card'
import { ListRow } from '../ui/ListRow'
import { Notice } from '../ui/Notice'
import { RadioGroup } from '../ui/RadioGroup'
import { Sheet } from '../ui/Sheet'

const ICONS = { public: 'earth', unlisted: 'link' }

/** @param {{ visibility: 'public' | 'unlisted', editDraft: Function }} props */
export const VisibilityCard = memo(function VisibilityCard({ visibility, editDraft }) {
  const { t } = useTranslation('compose')
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const choices = Object.entries(ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`visibility.${value}.label`),
    description: t(`visibility.${value}.description`),
  }))

  function select(nextVisibility) {
    editDraft((draft) => ({ ...draft, visibility: nextVisibility }))
    setIsSheetVisible(false)
  }

  return (
    <Card padded={false}>
      <ListRow
        icon={ICONS[visibility]}
        title={t('visibility.title')}
        value={t(`visibility.${visibility}.shortLabel`)}
        onPress={() => setIsSheetVisible(true)}
      />
      {visibility === 'unlisted' && (
        <Notice text={t('visibility.fewVoters')} style={styles.notice} />
      )}
      <Sheet
        visible={isSheetVisible}
        title={t('visibility.title')}
        padded={false}
        onClose={() => setIsSheetVisible(false)}
      >
        <RadioGroup
          label={t('visibility.title')}
          options={choices}
          value={visibility}
          onChange={select}
        />
      </Sheet>
    </Card>
  )
})

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
})
