import { screen } from '@testing-library/react-native'

import { dilemmaKeys } from '../../src/api/queryKeys/dilemmas'
import { fillDraft, getPostButton, getPostedBodies, renderCompose } from '../support/compose'
import { setOnline } from '../support/device'
import { pressByRole, typeInto } from '../support/interactions'
import { apiError, network, networkError } from '../support/network'
import { killApp } from '../support/render'
import { advanceTime } from '../support/time'

describe('validation', () => {
  test.each([
    ['one option', { labels: ['Tea'] }],
    ['text that is only whitespace', { text: ' \n ' }],
    ['501 characters of text', { text: 'a'.repeat(501) }],
    ['an option of 81 characters', { labels: ['Tea', 'a'.repeat(81)] }],
  ])('Post is disabled with %s', async (_description, draft) => {
    await renderCompose()

    fillDraft(draft)

    expect(getPostButton()).toBeDisabled()
  })

  test('an option of 80 emoji is accepted', async () => {
    await renderCompose()

    fillDraft({ labels: ['Tea', '🍵'.repeat(80)] })

    expect(getPostButton()).toBeEnabled()
  })

  test.each([
    ['Tea', ' tea '],
    ['Straße', 'STRASSE'],
    ['Café', 'Cafe\u0301'],
  ])('"%s" and "%s" are duplicate options', async (...labels) => {
    await renderCompose()

    fillDraft({ labels })

    expect(screen.getByRole('alert')).toHaveTextContent('Each option needs to be different.')
    expect(getPostButton()).toBeDisabled()
  })

  test('an invalid tag shows an error and disables Post', async () => {
    await renderCompose()
    fillDraft()

    await pressByRole('button', 'Add a tag')
    typeInto('New tag', 'what?')

    expect(screen.getByRole('alert')).toHaveTextContent(/letters, digits and underscores/)
    expect(getPostButton()).toBeDisabled()
  })
})

describe('options', () => {
  test('the add button is hidden at five options', async () => {
    await renderCompose()

    for (let count = 2; count < 5; count += 1) await pressByRole('button', 'Add option')

    expect(screen.getByLabelText('Option 5')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Add option' })).toBeNull()
  })

  test('removing an option moves the later ones up', async () => {
    await renderCompose()
    await pressByRole('button', 'Add option')
    fillDraft({ labels: ['Tea', 'Coffee', 'Water'] })

    await pressByRole('button', 'Remove option 2')

    expect(screen.getByLabelText('Option 2')).toHaveDisplayValue('Water')
    expect(screen.queryByLabelText('Option 3')).toBeNull()
  })

  test('removing one of two options clears it', async () => {
    await renderCompose()
    fillDraft()

    await pressByRole('button', 'Remove option 1')

    expect(screen.getByLabelText('Option 1')).toHaveDisplayValue('')
    expect(screen.getByLabelText('Option 2')).toHaveDisplayValue('Coffee')
  })
})

describe('posting', () => {
  test('sends the form without blank options and with the tag still being typed', async () => {
    await renderCompose()
    fillDraft({ text: ' Tea or coffee? ' })
    await pressByRole('button', 'Add option')
    await pressByRole('button', 'Add a tag')
    typeInto('New tag', '#Drinks morning')
    await pressByRole('radio', '3 days')
    await pressByRole('button', /Who can vote/)
    await pressByRole('radio', /Only people with the link/)

    await pressByRole('button', 'Post')

    expect(getPostedBodies()).toEqual([
      {
        text: 'Tea or coffee?',
        tags: ['drinks', 'morning'],
        options: [{ label: 'Tea' }, { label: 'Coffee' }],
        mediaIds: [],
        durationHours: 72,
        visibility: 'unlisted',
        idempotencyKey: expect.any(String),
      },
    ])
  })

  test('opens the new dilemma from the cache', async () => {
    const { queryClient } = await renderCompose()
    fillDraft()

    await pressByRole('button', 'Post')

    expect(screen).toHavePathname('/dilemmas/new')
    expect(queryClient.getQueryData(dilemmaKeys.detail('new'))).toMatchObject({ id: 'new' })
  })

  test('a retry after a lost response reuses the idempotency key', async () => {
    network.on('createDilemma', networkError)
    await renderCompose()
    fillDraft()
    await pressByRole('button', 'Post')

    await pressByRole('button', 'Retry')

    const [first, second] = getPostedBodies()
    expect(second.idempotencyKey).toBe(first.idempotencyKey)
  })

  test('a draft that was edited after a failure gets a new idempotency key', async () => {
    network.on('createDilemma', networkError)
    await renderCompose()
    fillDraft()
    await pressByRole('button', 'Post')

    typeInto('Your dilemma', 'Tea or coffee tonight?')
    await pressByRole('button', 'Post')

    const [first, second] = getPostedBodies()
    expect(second.idempotencyKey).not.toBe(first.idempotencyKey)
  })

  test('the daily limit is explained and the draft stays', async () => {
    network.on(
      'createDilemma',
      apiError(429, 'rate_limited', { limit: 'dilemmas', retryAfterSeconds: 7200 }),
    )
    await renderCompose()
    fillDraft()

    await pressByRole('button', 'Post')

    expect(screen.getByRole('alert')).toHaveTextContent(/20.*Try again in 2 hours/)
    expect(screen.getByLabelText('Your dilemma')).toHaveDisplayValue('Tea or coffee?')
  })

  test('posting offline explains the failure and sends nothing', async () => {
    await renderCompose()
    fillDraft()
    await setOnline(false)

    await pressByRole('button', 'Post')

    expect(screen.getByText(/You’re offline.*Your draft is saved/)).toBeOnTheScreen()
    expect(getPostedBodies()).toEqual([])
  })
})

describe('tags', () => {
  test('a suggestion becomes a tag that can be removed', async () => {
    network.on('listPopularTags', { items: [{ tag: 'travel', dilemmaCount: 9 }] })
    await renderCompose()
    await pressByRole('button', 'Add a tag')
    typeInto('New tag', 'tra')
    await advanceTime(300)

    await pressByRole('button', 'Add #travel')
    await pressByRole('button', 'Done')
    await pressByRole('button', 'Remove #travel')

    expect(network.requests('listPopularTags').map(({ params }) => params.prefix)).toContain('tra')
    expect(screen.queryByText('#travel')).toBeNull()
  })
})

describe('the draft', () => {
  test('survives a restart', async () => {
    const { account } = await renderCompose()
    fillDraft()
    await advanceTime(2000)

    await killApp()
    await renderCompose({ account })

    expect(screen.getByLabelText('Your dilemma')).toHaveDisplayValue('Tea or coffee?')
    expect(screen.getByLabelText('Option 2')).toHaveDisplayValue('Coffee')
  })

  test('is empty after posting', async () => {
    const { account } = await renderCompose()
    fillDraft()
    await pressByRole('button', 'Post')

    await killApp()
    await renderCompose({ account })

    expect(screen.getByLabelText('Your dilemma')).toHaveDisplayValue('')
  })

  test('is discarded only after confirmation', async () => {
    await renderCompose()
    fillDraft()

    await pressByRole('button', 'Discard draft')
    await pressByRole('button', 'Keep editing')
    expect(screen.getByLabelText('Option 1')).toHaveDisplayValue('Tea')

    await pressByRole('button', 'Discard draft')
    await pressByRole('button', 'Discard')
    expect(screen.getByLabelText('Option 1')).toHaveDisplayValue('')
  })
})
