import { screen } from '@testing-library/react-native'

import { AuraPill } from '../../../src/components/aura/AuraPill'
import { RankProgress } from '../../../src/components/aura/RankProgress'
import { AURA_RULES } from '../../support/factories/aura'
import { buildAccount } from '../../support/factories/users'
import { pressByRole } from '../../support/interactions'
import { apiError, network } from '../../support/network'
import { renderScreen } from '../../support/render'

const account = buildAccount({ aura: 1284, rank: 'respected' })

beforeEach(() => network.on('getAuraRules', AURA_RULES))

test('the pill opens the points and ranks that the server defines', async () => {
  await renderScreen(<AuraPill />, { account })

  await pressByRole('button', /^1,284 Aura/)

  expect(screen.getByText('Your rank: Respected')).toBeOnTheScreen()
  expect(screen.getByText('Votes through a link you shared')).toBeOnTheScreen()
  expect(screen.getByText('+3')).toBeOnTheScreen()
  expect(screen.getByText('75,000')).toBeOnTheScreen()
})

test('the sheet loads the rules on Retry after a failure', async () => {
  network.on('getAuraRules', apiError(400, 'bad_request'))
  await renderScreen(<AuraPill />, { account })
  await pressByRole('button', /^1,284 Aura/)

  network.on('getAuraRules', AURA_RULES)
  await pressByRole('button', 'Retry')

  expect(screen.getByText('Follows you')).toBeOnTheScreen()
})

test.each([
  [3410, 'respected', '1,590 Aura to Influential'],
  [80_000, 'mythic', 'Highest rank reached'],
])('progress at %i Aura names what is left', async (aura, rank, expectedText) => {
  await renderScreen(<RankProgress aura={aura} rank={rank} />)

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

test('progress opens the explanation, which closes again', async () => {
  await renderScreen(<RankProgress aura={10} rank="unknown" />)

  await pressByRole('button', '40 Aura to Noticed')
  expect(screen.getByRole('heading', { name: 'How Aura works' })).toBeOnTheScreen()

  await pressByRole('button', 'Got it')
  expect(screen.queryByRole('heading', { name: 'How Aura works' })).not.toBeOnTheScreen()
})
