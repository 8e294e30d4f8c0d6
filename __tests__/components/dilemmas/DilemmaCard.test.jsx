import { screen } from '@testing-library/react-native'

import { DilemmaCard } from '../../../src/components/dilemmas/DilemmaCard'
import { buildDilemma, buildVotedDilemma } from '../../support/factories/dilemmas'
import { buildAccount } from '../../support/factories/users'
import { pressByRole } from '../../support/interactions'
import { network } from '../../support/network'
import { renderScreen } from '../../support/render'

const renderCard = (dilemma, props) => renderScreen(<DilemmaCard dilemma={dilemma} {...props} />)

function addOptionPhotos(dilemma) {
  const media = dilemma.options.map(({ label }) => ({
    id: `photo-${label}`,
    kind: 'photo',
    url: `/media/${label}.jpg`,
    width: 800,
    height: 600,
  }))
  const options = dilemma.options.map((option, index) => ({ ...option, mediaId: media[index].id }))
  return { ...dilemma, media, options }
}

test.each([
  ['link', 'Theo, open profile', () => '/users/theo'],
  ['link', '#café', () => '/tags/café'],
  ['link', 'One free week in May. Where to?', ({ id }) => `/dilemmas/${id}`],
  ['button', '3 comments', ({ id }) => `/dilemmas/${id}`],
  ['button', 'Send to chat', ({ id }) => `/dilemmas/${id}/send`],
])('the %s "%s" opens its screen', async (role, name, getExpectedPath) => {
  const dilemma = buildDilemma({ tags: ['café'], commentCount: 3 })
  await renderCard(dilemma)

  await pressByRole(role, name)

  expect(decodeURI(screen.getPathname())).toBe(getExpectedPath(dilemma))
})

test('the menu of another person’s dilemma reports it and cannot delete it', async () => {
  const dilemma = buildDilemma()
  await renderCard(dilemma)

  await pressByRole('button', 'More actions')
  expect(screen.queryByText('Delete dilemma')).toBeNull()
  await pressByRole('button', 'Report dilemma')

  expect(screen).toHavePathname('/report')
  expect(screen.getSearchParams()).toMatchObject({ targetKind: 'dilemma', targetId: dilemma.id })
})

test('an ended dilemma with under 10 votes reads "Too few votes"', async () => {
  await renderCard(buildVotedDilemma({ significance: 'insufficient_votes', state: 'closed' }))

  expect(screen.getByText('Too few votes')).toBeOnTheScreen()
})

test.each([
  ['insufficient_votes', 'Too early to tell', /fewer than 10 votes/],
  ['none', 'Too close to call', /gap could be chance/],
  ['weak', 'Leaning', /not by enough/],
  ['strong', 'Clear winner', /unlikely to be chance/],
])('significance %s reads "%s" and a tap explains it', async (significance, label, explanation) => {
  await renderCard(buildVotedDilemma({ significance }))

  await pressByRole('button', `${label}. What does this mean?`)

  expect(screen.getByText(explanation)).toBeOnTheScreen()
})

test('an outcome shows as a band with its note', async () => {
  const dilemma = buildVotedDilemma({ state: 'closed' })
  await renderCard({
    ...dilemma,
    outcome: { optionId: dilemma.options[1].id, note: 'Flights booked.' },
  })

  expect(screen.getByText('Theo went with Copenhagen')).toBeOnTheScreen()
  expect(screen.getByText('Flights booked.')).toBeOnTheScreen()
})

test('an unlisted dilemma warns that its author may guess votes', async () => {
  await renderCard(buildDilemma({ visibility: 'unlisted' }))

  expect(screen.getByText(/the author may guess who chose what/)).toBeOnTheScreen()
})

test('a hidden dilemma tells its author, and cannot be passed on', async () => {
  const account = buildAccount()
  const dilemma = buildVotedDilemma({ author: account, state: 'hidden', viewerIndex: null })
  await renderScreen(<DilemmaCard dilemma={dilemma} />, { account })

  expect(screen.getByText(/Moderators hid this dilemma/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Send to chat' })).toBeNull()
})

test('pressing an option’s picture opens it and casts no vote', async () => {
  await renderCard(addOptionPhotos(buildDilemma()))

  await pressByRole('button', 'View photo: Copenhagen')

  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen()
  expect(network.requests('castVote')).toEqual([])
})

test('picture options show their results on the pictures', async () => {
  await renderCard(addOptionPhotos(buildVotedDilemma()))

  expect(screen.getByText('60%', { includeHiddenElements: true })).toBeOnTheScreen()
  expect(screen.getByRole('img', { name: 'Lisbon, 60%, your vote' })).toBeOnTheScreen()
})

test('photos that no option carries show in the pager', async () => {
  const { media } = addOptionPhotos(buildDilemma())

  await renderCard(buildDilemma({ media }))

  expect(screen.getByText('1/2', { includeHiddenElements: true })).toBeOnTheScreen()
})

test('a video shows its player', async () => {
  const video = {
    id: 'video-1',
    kind: 'video',
    url: '/media/a.mp4',
    thumbnailUrl: '/media/a.jpg',
    width: 720,
    height: 1280,
    durationSec: 12,
  }

  await renderCard(buildDilemma({ media: [video] }))

  expect(screen.getByRole('button', { name: /^Play/ })).toBeOnTheScreen()
})

test('a vote on a chat card credits the sender’s share link', async () => {
  await renderCard(buildDilemma({ voteCount: 37 }), { variant: 'chat', shareId: 'share-1' })
  expect(screen.getByText('37 votes · 22h left')).toBeOnTheScreen()

  await pressByRole('button', 'Lisbon')

  expect(network.requests('castVote')[0].body.shareId).toBe('share-1')
})

test('opening a chat card carries its share link along', async () => {
  const dilemma = buildDilemma()
  await renderCard(dilemma, { variant: 'chat', shareId: 'share-1' })

  await pressByRole('link', dilemma.text)

  expect(screen).toHavePathnameWithParams(`/dilemmas/${dilemma.id}?shareId=share-1`)
})
