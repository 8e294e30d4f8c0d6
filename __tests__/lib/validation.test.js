import { getFieldLimits, validateField } from '../../src/lib/validation'

test.each([
  ['displayName', '😀'.repeat(50), null],
  ['displayName', '😀'.repeat(51), { code: 'string_too_long', limit: 50 }],
  ['displayName', ` ${'e\u0301'.repeat(50)} `, null],
  ['displayName', ' \n ', { code: 'missing' }],
  ['handle', 'ab', { code: 'string_too_short', limit: 3 }],
  ['handle', 'añá', { code: 'string_pattern_mismatch' }],
  ['email', ' Ana@Example.com ', null],
  ['email', 'ana@example', { code: 'invalid_email' }],
  ['password', ' secret ', null],
  ['gender', null, { code: 'missing' }],
])('validates the onboarding %s %j', (field, value, expected) => {
  expect(validateField('OnboardingRequest', field, value)).toEqual(expected)
})

test('accepts an empty optional text', () => {
  expect(validateField('AccountUpdate', 'bio', '')).toBeNull()
})

test('refuses a list above maxItems', () => {
  const { maxItems } = getFieldLimits('AccountUpdate', 'mutedNotificationKinds')
  const kinds = Array(maxItems + 1).fill('vote')

  expect(validateField('AccountUpdate', 'mutedNotificationKinds', kinds)).toEqual({
    code: 'too_long',
    limit: maxItems,
  })
})

test('getFieldLimits names a field that the schema lacks', () => {
  expect(() => getFieldLimits('SignInRequest', 'handle')).toThrow('SignInRequest.handle')
})
