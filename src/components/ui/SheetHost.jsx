import uniqueId from 'lodash/uniqueId'
import { useEffect, useState, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'

import { createExternalStore } from '../../lib/createExternalStore'
import { Button } from './Button'
import { ListRow } from './ListRow'
import { Sheet } from './Sheet'
import { Text } from './Text'

const requestStore = createExternalStore([])

/** Resolves, once the sheet has hidden, with the value that its content passed to `close`. */
function openSheet(Content, options, { padded = true } = {}) {
  return new Promise((resolve) => {
    const request = { id: uniqueId(), Content, options, padded, resolve }
    requestStore.setState([...requestStore.getState(), request])
  })
}

/**
 * Opens a menu. The chosen action runs after the sheet has hidden, so it may present another.
 *
 * @param {object} options
 * @param {string} [options.title]
 * @param {(close: () => void) => import('react').ReactNode} [options.header]
 * @param {({ label: string, icon: string, onPress: () => void, destructive?: boolean } | false)[]} options.actions
 */
export async function showActionMenu(options) {
  const action = await openSheet(ActionMenu, options, { padded: false })
  action?.onPress()
}

/**
 * @param {object} options
 * @param {string} options.title
 * @param {string} [options.message]
 * @param {string} options.confirmLabel
 * @param {string} [options.cancelLabel]
 * @param {boolean} [options.destructive] - True by default.
 * @returns {Promise<boolean>} Whether the user confirmed.
 */
export async function requestConfirmation(options) {
  return (await openSheet(Confirmation, options)) === true
}

/** @param {{ title: string, message: string }} options */
export function showExplanation(options) {
  return openSheet(Explanation, options)
}

/** Renders the sheets that the functions above open, so that list cells mount no modals. */
export function SheetHost() {
  const requests = useSyncExternalStore(requestStore.subscribe, requestStore.getState)
  useEffect(() => () => requestStore.setState([]), [])

  return requests.map((request) => <HostedSheet key={request.id} request={request} />)
}

function HostedSheet({ request }) {
  const { Content, options, padded, resolve } = request
  const [result, setResult] = useState(null)
  const close = (value) => setResult((firstResult) => firstResult ?? { value })

  function handleHidden() {
    requestStore.setState(requestStore.getState().filter((other) => other !== request))
    resolve(result.value)
  }

  return (
    <Sheet
      visible={result === null}
      title={options.title}
      padded={padded}
      onClose={() => close()}
      onHidden={handleHidden}
    >
      <Content {...options} close={close} />
    </Sheet>
  )
}

function ActionMenu({ header, actions, close }) {
  return (
    <>
      {header?.(() => close())}
      {actions.filter(Boolean).map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          icon={action.icon}
          destructive={action.destructive}
          showChevron={false}
          onPress={() => close(action)}
        />
      ))}
    </>
  )
}

function Confirmation({ message, confirmLabel, cancelLabel, destructive = true, close }) {
  const { t } = useTranslation()

  return (
    <>
      {Boolean(message) && <Text color="textSecondary">{message}</Text>}
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        onPress={() => close(true)}
      />
      <Button label={cancelLabel ?? t('cancel')} variant="tonal" onPress={() => close(false)} />
    </>
  )
}

function Explanation({ message, close }) {
  const { t } = useTranslation()

  return (
    <>
      <Text color="textSecondary">{message}</Text>
      <Button label={t('ok')} variant="tonal" onPress={() => close()} />
    </>
  )
}
