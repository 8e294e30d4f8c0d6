import { useEffect, useId, useLayoutEffect, useSyncExternalStore } from 'react'
import { Keyboard } from 'react-native'

import { createExternalStore } from '../../lib/createExternalStore'

// `requestedIds` holds the sheets that ask to be visible, oldest first. `ownerId` is the sheet whose
// native modal is on screen, which includes the time it takes to animate out.
const presentationStore = createExternalStore({ requestedIds: [], ownerId: null })

function updatePresentation(getChanges) {
  const state = presentationStore.getState()
  presentationStore.setState({ ...state, ...getChanges(state) })
}

function releaseOwnership(sheetId) {
  updatePresentation(({ ownerId, requestedIds }) => {
    const isReopened = requestedIds.at(-1) === sheetId
    return { ownerId: ownerId === sheetId && !isReopened ? null : ownerId }
  })
}

/**
 * Lets one sheet at a time present its modal, because iOS ignores a modal that is presented while
 * another is on screen. The newest request takes over once the current sheet has hidden.
 *
 * @param {boolean} isRequested
 * @returns {{ isPresented: boolean, release: () => void }} Call `release` once the modal has hidden.
 */
export function useSheetPresentation(isRequested) {
  const sheetId = useId()
  const isPresented = useSyncExternalStore(presentationStore.subscribe, () => {
    const { requestedIds, ownerId } = presentationStore.getState()
    return requestedIds.at(-1) === sheetId && (ownerId === null || ownerId === sheetId)
  })

  useEffect(() => {
    if (!isRequested) return undefined
    updatePresentation(({ requestedIds }) => ({ requestedIds: [...requestedIds, sheetId] }))
    return () =>
      updatePresentation(({ requestedIds }) => ({
        requestedIds: requestedIds.filter((id) => id !== sheetId),
      }))
  }, [isRequested, sheetId])

  // The keyboard closes when the sheet opens and when it closes. iOS would restore it over whatever
  // the sheet's action opens, and on Android the screen misses its events while a dialog is shown.
  useEffect(() => {
    if (!isRequested) return undefined
    Keyboard.dismiss()
    return () => Keyboard.dismiss()
  }, [isRequested])

  useLayoutEffect(() => {
    if (isPresented) updatePresentation(() => ({ ownerId: sheetId }))
  }, [isPresented, sheetId])

  useEffect(() => () => releaseOwnership(sheetId), [sheetId])

  return { isPresented, release: () => releaseOwnership(sheetId) }
}
