import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { fonts, MIN_TOUCH_TARGET, spacing } from '../../constants/theme'
import { getQuestionStyle } from '../../lib/questionStyle'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'

/**
 * The question and its tags.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').DilemmaCard} props.dilemma
 * @param {() => void} [props.onPress] - Without it the question is the screen's heading.
 */
export function DilemmaQuestion({ dilemma, onPress }) {
  const { t } = useTranslation('dilemmas')
  const router = useRouter()

  const question = (
    <Text
      variant="question"
      role={onPress ? undefined : 'heading'}
      style={getQuestionStyle(dilemma.text)}
    >
      {dilemma.text}
    </Text>
  )

  return (
    <View style={styles.container}>
      {onPress ? (
        <Pressable
          role="link"
          accessibilityHint={t('card.openHint')}
          style={styles.questionTarget}
          onPress={onPress}
        >
          {question}
        </Pressable>
      ) : (
        question
      )}
      {dilemma.tags.length > 0 && (
        <View style={styles.tags}>
          {dilemma.tags.map((tag) => (
            <Pressable
              key={tag}
              role="link"
              onPress={() => router.push({ pathname: '/tags/[tag]', params: { tag } })}
              style={styles.tag}
            >
              <Text variant="subheading" color="primary" numberOfLines={1} style={styles.tagText}>
                {`#${tag}`}
              </Text>
            </Pressable>
          ))}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  // Padding that the margin cancels extends a line of text to the minimum touch target.
  questionTarget: { paddingVertical: spacing.sm, marginVertical: -spacing.sm },
  tag: { maxWidth: '100%', minWidth: MIN_TOUCH_TARGET, paddingVertical: 10, marginVertical: -10 },
  tagText: { fontFamily: fonts.semiBold, lineHeight: 24 },
})
