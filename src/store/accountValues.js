import { createSlice } from '@reduxjs/toolkit'

import { signedOut } from './session'

/** Creates a slice of named values per account, erased when that account signs out. */
function createAccountValuesSlice(sliceName) {
  return createSlice({
    name: sliceName,
    initialState: { byAccountId: {} },
    reducers: {
      valueChanged({ byAccountId }, { payload: { accountId, name, value } }) {
        byAccountId[accountId] ??= {}
        if (value === undefined) delete byAccountId[accountId][name]
        else byAccountId[accountId][name] = value
      },
    },
    extraReducers: (builder) =>
      builder.addCase(signedOut, ({ byAccountId }, { payload: { accountId } }) => {
        delete byAccountId[accountId]
      }),
    selectors: {
      selectValue: ({ byAccountId }, accountId, name) => byAccountId[accountId]?.[name],
    },
  })
}

export const draftsSlice = createAccountValuesSlice('drafts')
export const accountPreferencesSlice = createAccountValuesSlice('accountPreferences')
