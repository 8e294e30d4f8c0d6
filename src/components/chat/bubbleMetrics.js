export const AVATAR_SIZE = 28
/** The corner radius on the sender's side of a bubble. */
export const TAIL_RADIUS = 6
/** The width of a picture or dilemma card, where the screen has room for it. */
export const ATTACHMENT_WIDTH = 264
