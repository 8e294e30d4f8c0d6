import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { getDisplayOptions } from '../../lib/dilemmaResults'
import { PhotoViewer } from '../media/PhotoViewer'
import { OptionPhoto } from './OptionPhoto'
import { OptionPill } from './OptionPill'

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
  const options = getDisplayOptions(dilemma)
  const photoOptions = options.filter((option) => option.photo)
  const columnCount = !compact && [3, 5].includes(photoOptions.length) ? 3 : 2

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
