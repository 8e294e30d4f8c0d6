import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useBlockUser } from '../../hooks/users/useBlockUser'
import { Sheet } from '../ui/Sheet'
import { ReportConfirmation } from './ReportConfirmation'
import { ReportForm } from './ReportForm'

/**
 * Takes a report, confirms it, and offers to block the target's author.
 *
 * @param {object} props
 * @param {{ targetKind: string, targetId: string }} props.target
 * @param {string} [props.handle] - The author's handle.
 * @param {() => void} props.onHidden
 * @param {() => void} [props.onBlocked]
 */
export function ReportSheet({ target, handle, onHidden, onBlocked }) {
  const { t } = useTranslation('reports')
  const { blockUser } = useBlockUser({ onBlocked })
  const [isVisible, setIsVisible] = useState(true)
  const [isSent, setIsSent] = useState(false)
  const isBlockChosenRef = useRef(false)

  const close = () => setIsVisible(false)

  function chooseBlock() {
    isBlockChosenRef.current = true
    close()
  }

  // The block's toast would be behind this route, so the request waits for it to close.
  function handleHidden() {
    if (isBlockChosenRef.current) blockUser({ handle })
    onHidden()
  }

  return (
    <Sheet
      isInline
      padded={false}
      visible={isVisible}
      title={isSent ? undefined : t(`titles.${target.targetKind}`, { handle })}
      onClose={close}
      onHidden={handleHidden}
    >
      {isSent ? (
        <ReportConfirmation handle={handle} onBlock={chooseBlock} onDone={close} />
      ) : (
        <ReportForm target={target} onSent={() => setIsSent(true)} />
      )}
    </Sheet>
  )
}
