import { randomUUID } from 'node:crypto'
import http from 'node:http'

import { OpenAPIClientAxios } from 'openapi-client-axios'

import testAccounts from '../../dev/test-accounts.json'
import definition from '../../src/api/generated/definition.json'

function addResponseToMessage(error) {
  const { method, url } = error.config
  error.message += `: ${method} ${url} ${JSON.stringify(error.response?.data)}`
  throw error
}

/** Creates test data through the HTTP API of the server at `url`. */
export function createBackend(url) {
  function createApi(token) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {}
    // The server may close an idle connection just as a test reuses it.
    const httpAgent = new http.Agent({ keepAlive: false })
    const axiosConfigDefaults = { baseURL: url, headers, httpAgent, proxy: false }
    const api = new OpenAPIClientAxios({ definition, axiosConfigDefaults, quick: true }).initSync()
    api.interceptors.response.use(null, addResponseToMessage)
    return api
  }

  const anonymousApi = createApi()

  async function loadUser({ email, password }, token) {
    const api = createApi(token)
    const { data: account } = await api.get('/account')
    return { ...account, email, password, token, api }
  }

  async function signIn({ email, password }) {
    const { data } = await anonymousApi.post('/auth/signin', { email, password })
    return loadUser({ email, password }, data.token)
  }

  return {
    url,
    api: anonymousApi,

    /** Signs up a user. The result is their account, with `email`, `password`, `token` and `api`. */
    async createUser(overrides = {}) {
      const handle = overrides.handle ?? `user_${randomUUID().slice(0, 8)}`
      const profile = {
        email: `${handle}@example.com`,
        password: randomUUID(),
        handle,
        displayName: 'Robin',
        birthDate: '1995-04-04',
        gender: 'woman',
        ...overrides,
      }
      const { data } = await anonymousApi.post('/auth/onboarding', profile)
      return loadUser(profile, data.token)
    },

    /** Signs in the first seeded account that has `role`. */
    signInTestAccount: (role = 'user') =>
      signIn(testAccounts.find((account) => account.role === role)),

    /** @param {object} overrides Fields of the request body. An option can be a plain label. */
    async createDilemma(author, { options = ['Tea', 'Coffee'], ...overrides } = {}) {
      const { data } = await author.api.post('/dilemmas', {
        text: 'Tea or coffee this morning?',
        tags: [],
        options: options.map((option) => (typeof option === 'string' ? { label: option } : option)),
        durationHours: 24,
        mediaIds: [],
        idempotencyKey: randomUUID(),
        ...overrides,
      })
      return data
    },

    async castVote(voter, dilemma, optionIndex = 0) {
      const optionId = dilemma.options[optionIndex].id
      return (await voter.api.post(`/dilemmas/${dilemma.id}/vote`, { optionId })).data
    },

    async createComment(author, dilemma, text, parent) {
      const body = { text, parentId: parent?.id, idempotencyKey: randomUUID() }
      return (await author.api.createComment({ id: dilemma.id }, body)).data
    },

    followUser: (follower, followee) => follower.api.put(`/users/${followee.handle}/follow`),

    /** @param {{ name: string, buffer: Buffer }} file */
    async uploadMedia(uploader, { name, buffer }) {
      const form = new FormData()
      form.append('file', new Blob([buffer]), name)
      return (await uploader.api.post('/media', form)).data
    },

    advanceClock: (advanceSeconds) => anonymousApi.post('/dev/clock', { advanceSeconds }),
  }
}
