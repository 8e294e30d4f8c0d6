/** Reports `targetId` from a new account. */
export async function reportTarget(backend, targetKind, targetId, fields = {}) {
  const reporter = await backend.createUser()
  await reporter.api.createReport(null, { targetKind, targetId, reason: 'spam', ...fields })
}

/** Reports and suspends `user`, and returns the log entry. */
export async function suspendUser(backend, user, reason) {
  const moderator = await backend.signInTestAccount('moderator')
  await reportTarget(backend, 'user', user.id)
  const body = { targetKind: 'user', targetId: user.id, action: 'suspend', reason }
  return (await moderator.api.applyModerationAction(null, body)).data
}

/** Returns the code in the latest email to `user`, or undefined before it has been sent. */
export async function findResetCode(backend, user) {
  const { data: emails } = await backend.api.get('/dev/emails')
  return emails.findLast(({ recipient }) => recipient === user.email)?.text.match(/\d{6}/)?.[0]
}

/** Dismisses every open report, so that the next one is at the top of the queue. */
export async function clearQueue(backend) {
  const { api } = await backend.signInTestAccount('moderator')
  let cursor
  do {
    const { data: page } = await api.listModerationQueue({ cursor })
    for (const { targetKind, targetId } of page.items) {
      await api.applyModerationAction(null, { targetKind, targetId, action: 'dismiss' })
    }
    cursor = page.nextCursor
  } while (cursor)
}
