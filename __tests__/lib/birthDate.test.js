import { calculateAge } from '../../src/lib/birthDate'

test.each([
  ['2010-04-04', '2026-04-03', 15],
  ['2010-04-04', '2026-04-04', 16],
  ['2008-02-29', '2025-02-28', 16],
  ['2008-02-29', '2025-03-01', 17],
  ['2008-02-29', '2024-02-29', 16],
])('a user born on %s is, on %s, %i years old', (birthDate, today, expectedAge) => {
  expect(calculateAge(birthDate, today)).toBe(expectedAge)
})
