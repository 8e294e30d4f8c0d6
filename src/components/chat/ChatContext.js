import { createContext } from 'react'

/**
 * What every row of a chat shares: `isGroup`, `isRequest`, `canSend`, `members`,
 * `viewerId`, `reply(message)`, `jumpToMessage(message)` and the result of `useMessageActions`.
 */
export const ChatContext = createContext(null)
