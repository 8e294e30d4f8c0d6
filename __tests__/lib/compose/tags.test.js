import { getTagError, setTagInput } from '../../../src/lib/compose/tags'

const typeTags = (text) => setTagInput({ tags: [], tagInput: '' }, text)

test('tags that differ in case or number sign are one tag, and an accent makes another', () => {
  expect(typeTags('#Café café #CAFÉ Cafe\u0301 cafe ').tags).toEqual(['café', 'cafe'])
})

test('tags in other scripts keep their marks', () => {
  expect(typeTags('#旅行 #ข้าว,#हिन्दी ').tags).toEqual(['旅行', 'ข้าว', 'हिन्दी'])
})

test('the last word stays in the input until a separator follows it', () => {
  expect(typeTags('food dri')).toEqual({ tags: ['food'], tagInput: 'dri' })
})

test('an invalid word stays in the input with the words after it', () => {
  expect(typeTags('food 100% tea ')).toEqual({ tags: ['food'], tagInput: '100% tea ' })
})

test('a sixth tag is refused', () => {
  const draft = typeTags('a b c d e f ')

  expect(draft.tags).toHaveLength(5)
  expect(getTagError(draft)).toEqual({ code: 'too_long', limit: 5 })
})

test('a tag of 51 characters is refused', () => {
  expect(getTagError(typeTags('a'.repeat(51)))).toEqual({ code: 'string_too_long', limit: 50 })
})
