import fieldLimits from '../../src/api/generated/fieldLimits.json'

const FILLER = ' Wolfeschlegelsteinhausen and everyone else who has an opinion about it'

/** The longest allowed length of the text in each response field. */
const MAX_LENGTHS = {
  bio: fieldLimits.AccountUpdate.bio.maxLength,
  body: fieldLimits.MessageSend.body.maxLength,
  displayName: fieldLimits.AccountUpdate.displayName.maxLength,
  label: fieldLimits.OptionCreate.label.maxLength,
  name: fieldLimits.ConversationCreate.name.maxLength,
  note: fieldLimits.OutcomeUpdate.note.maxLength,
  text: fieldLimits.DilemmaCreate.text.maxLength,
}

export const LONGEST_NAME = 'Maximiliana'.padEnd(MAX_LENGTHS.displayName, FILLER)

/** Answers `route` with the server's JSON, after padding each user-written text to its limit. */
export async function respondWithLongestText(route) {
  const response = await route.fetch()
  const isJson = response.headers()['content-type'] === 'application/json'
  const text = isJson && (await response.text())
  if (!text) return route.fulfill({ response })

  const json = JSON.parse(text, (field, value) =>
    value && field in MAX_LENGTHS ? value.padEnd(MAX_LENGTHS[field], FILLER) : value,
  )
  return route.fulfill({ response, json })
}
