export const getAura = async (user) => (await user.api.getAccount()).data.aura

/** Creates a user one vote short of Noticed: 9 followers and 2 comments give 49 Aura. */
export async function createUserWith49Aura(backend) {
  const user = await backend.createUser({ displayName: 'Ana' })
  const dilemma = await backend.createDilemma(user)
  const followers = await Promise.all(Array.from({ length: 9 }, () => backend.createUser()))
  await Promise.all(followers.map((follower) => backend.followUser(follower, user)))
  await backend.createComment(followers[0], dilemma, 'Tea, always')
  await backend.createComment(followers[1], dilemma, 'Coffee before noon')
  return { user, dilemma, followers }
}
