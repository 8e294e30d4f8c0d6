import { onlineManager, useQueryClient } from '@tanstack/react-query'

import { updateCachedEntity } from '../../api/entityCache'
import { translateError } from '../../api/translateError'
import { showToast } from '../../components/ui/Toast'
import { useSessionClients } from '../session/useSessionClients'

function setField(entity, { field, countField }, isOn) {
  // Shorter forms of an entity, such as a user summary, lack the field or its count.
  if (!(field in entity) || entity[field] === isOn) return entity
  const updated = { ...entity, [field]: isOn }
  if (countField in entity) updated[countField] += isOn ? 1 : -1
  return updated
}

/**
 * Returns `toggle(entity)`, which flips a boolean in every cached copy of the entity at once.
 * One request per entity and field is in flight at a time, until the server has the last value.
 * A failure restores the last confirmed value and shows a toast.
 *
 * @param {object} options
 * @param {string} options.field
 * @param {string} [options.countField] A counter that follows `field`.
 * @param {(api: object, entity: object, isOn: boolean) => Promise<unknown>} options.request
 * @param {(entity: object, isOn: boolean) => void} [options.onSuccess]
 */
export function useOptimisticToggle({ field, countField, request, onSuccess }) {
  const queryClient = useQueryClient()
  const { api, requestedToggleValues } = useSessionClients()

  function showValue(entity, isOn) {
    updateCachedEntity(queryClient, entity.id, (copy) =>
      setField(copy, { field, countField }, isOn),
    )
  }

  async function sendRequestedValue(entity, key) {
    let confirmedValue = entity[field]
    try {
      while (requestedToggleValues.get(key) !== confirmedValue) {
        await request(api, entity, !confirmedValue)
        confirmedValue = !confirmedValue
      }
      onSuccess?.(entity, confirmedValue)
    } catch (error) {
      showToast(translateError(error), { tone: 'error' })
    } finally {
      requestedToggleValues.delete(key)
      showValue(entity, confirmedValue)
    }
  }

  return function toggle(entity) {
    if (!onlineManager.isOnline()) {
      showToast(translateError({ code: 'offline' }), { tone: 'error' })
      return
    }
    const key = `${field}:${entity.id}`
    const isSending = requestedToggleValues.has(key)
    const isOn = !(requestedToggleValues.get(key) ?? entity[field])
    requestedToggleValues.set(key, isOn)
    showValue(entity, isOn)
    if (!isSending) sendRequestedValue(entity, key)
  }
}
