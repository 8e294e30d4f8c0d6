import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { getDisplayOptions } from '../../lib/dilemmaResults'
import { countCodePoints } from '../../lib/text'
import { PhotoViewer } from '../media/PhotoViewer'
import { OptionPhoto } from './OptionPhoto'
import { OptionPill } from './OptionPill'

const MIN_THREE_COLUMN_WIDTH = 360
const MAX_THREE_COLUMN_LABEL_LENGTH = 24

/** Three or five pictures leave no orphan in three columns, provided that their labels fit. */
function getColumnCount(photoOptions, { width, fontScale }) {
  const fitsThreeColumns =
    width / fontScale >= MIN_THREE_COLUMN_WIDTH &&
    photoOptions.every(({ label }) => countCodePoints(label) <= MAX_THREE_COLUMN_LABEL_LENGTH)
  return fitsThreeColumns && [3, 5].includes(photoOptions.length) ? 3 : 2
}

/**
 * The options of one dilemma: those with pictures side by side, then the others as full-width pills.
 * Key it by the dilemma's id, so that a recycled cell does not animate from another dilemma's bars.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').DilemmaCard} props.dilemma
 * @param {(optionId: string) => void} [props.onVote] - Absent when the viewer cannot vote.
 * @param {string} [props.pendingOptionId]
 * @param {boolean} [props.compact]
 */
export function DilemmaOptions({ dilemma, onVote, pendingOptionId, compact }) {
  const [viewedIndex, setViewedIndex] = useState(null)
  const windowDimensions = useWindowDimensions()
  const options = getDisplayOptions(dilemma)
  const photoOptions = options.filter((option) => option.photo)
  const columnCount = compact ? 2 : getColumnCount(photoOptions, windowDimensions)

  const renderPill = (option) => (
    <OptionPill
      key={option.id}
      option={option}
      onVote={onVote && (() => onVote(option.id))}
      isPending={option.id === pendingOptionId && !option.isViewerChoice}
      labelOnly={Boolean(option.photo)}
      compact={compact}
    />
  )

  return (
    <View style={styles.options}>
      {photoOptions.length > 0 && (
        <View style={styles.grid}>
          {photoOptions.map((option, index) => (
            <View
              key={option.id}
              style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
            >
              <OptionPhoto option={option} onPress={() => setViewedIndex(index)} />
              {renderPill(option)}
            </View>
          ))}
        </View>
      )}
      {options.filter((option) => !option.photo).map(renderPill)}
      {viewedIndex !== null && (
        <PhotoViewer
          visible
          photos={photoOptions.map((option) => option.photo)}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.md,
    marginHorizontal: -spacing.xs,
  },
  cell: { gap: spacing.sm, paddingHorizontal: spacing.xs },
})
