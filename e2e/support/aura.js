import { randomUUID } from 'node:crypto'

export const getAura = async (user) => (await user.api.getAccount()).data.aura

export async function postComment(author, dilemma, text) {
  const body = { text, idempotencyKey: randomUUID() }
  return (await author.api.createComment({ id: dilemma.id }, body)).data
}

/** Creates a user one vote short of Noticed: 9 followers and 2 comments give 49 Aura. */
export async function createUserWith49Aura(backend) {
  const user = await backend.createUser({ displayName: 'Ana' })
  const dilemma = await backend.createDilemma(user)
  const followers = await Promise.all(Array.from({ length: 9 }, () => backend.createUser()))
  await Promise.all(followers.map((follower) => backend.followUser(follower, user)))
  await postComment(followers[0], dilemma, 'Tea, always')
  await postComment(followers[1], dilemma, 'Coffee before noon')
  return { user, dilemma, followers }
}
