import { screen } from '@testing-library/react-native'

import ReportScreen from '../../src/app/(signed-in)/report'
import { ReportSheet } from '../../src/components/reports/ReportSheet'
import { buildAccount, buildUserSummary } from '../support/factories/users'
import { finishAnimations, pressByRole, typeInto } from '../support/interactions'
import { apiError, network } from '../support/network'
import { killApp, renderScreen } from '../support/render'

const TARGET = { targetKind: 'comment', targetId: 'comment-1' }
const ACCOUNT = buildAccount()

async function renderReport(params = TARGET) {
  network.on('createReport', { id: 'report-1' })
  await renderScreen(<ReportScreen />, { account: ACCOUNT, params: { ...params, handle: 'ben_o' } })
  await finishAnimations()
}

async function chooseReasonAndType(note) {
  await pressByRole('button', /Harassment/)
  typeInto('Note (optional)', note)
}

test.each([
  ['dilemma', 'Report this dilemma'],
  ['comment', 'Report this comment'],
  ['message', 'Report this message'],
  ['user', 'Report @ben_o'],
])('names a target of the kind %s', async (targetKind, expectedTitle) => {
  await renderReport({ ...TARGET, targetKind })

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
})

test('sends the reason and note, and confirms', async () => {
  await renderReport()
  await chooseReasonAndType('Keeps insulting me')

  await pressByRole('button', 'Send report')

  expect(network.listBodies('createReport')).toEqual([
    { ...TARGET, reason: 'harassment', note: 'Keeps insulting me' },
  ])
  expect(screen.getByText('Thanks for telling us')).toBeOnTheScreen()
})

test('keeps the note when the reason is changed', async () => {
  await renderReport()
  await chooseReasonAndType('Said he is 14')

  await pressByRole('button', /Change/)
  await pressByRole('button', /Underage/)
  await pressByRole('button', 'Send report')

  expect(network.requests('createReport')[0].body).toMatchObject({
    reason: 'underage',
    note: 'Said he is 14',
  })
})

test('keeps an unsent note for the next time', async () => {
  await renderReport()
  await chooseReasonAndType('Unsent note')
  await killApp()

  await renderReport()
  await pressByRole('button', /Spam/)

  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Unsent note')
})

test('refuses a note over the limit', async () => {
  await renderReport()

  await chooseReasonAndType('x'.repeat(501))

  expect(screen.getByText('Use 500 characters at most.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled()
})

test('names the daily limit and keeps the note', async () => {
  await renderReport()
  network.on(
    'createReport',
    apiError(429, 'rate_limited', { limit: 'reports', retryAfterSeconds: 7200 }),
  )
  await chooseReasonAndType('A note')

  await pressByRole('button', 'Send report')

  expect(
    screen.getByText('You can send 100 reports a day. Try again in 2 hours.'),
  ).toBeOnTheScreen()
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('A note')
})

test.each([
  [/Block @ben_o/, [{ handle: 'ben_o' }]],
  ['Done', []],
])('%s closes the sheet after a report', async (buttonName, expectedBlocks) => {
  const onHidden = jest.fn()
  network.on('createReport', { id: 'report-1' })
  network.on('blockUser', buildUserSummary({ handle: 'ben_o' }))
  await renderScreen(<ReportSheet target={TARGET} handle="ben_o" onHidden={onHidden} />)
  await finishAnimations()
  await pressByRole('button', /Spam/)
  await pressByRole('button', 'Send report')

  await pressByRole('button', buttonName)

  expect(network.requests('blockUser').map(({ params }) => params)).toEqual(expectedBlocks)
  expect(onHidden).toHaveBeenCalledTimes(1)
})
