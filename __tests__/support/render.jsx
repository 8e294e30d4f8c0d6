import { useQueryClient } from '@tanstack/react-query'
import { Stack } from 'expo-router'
import { renderRouter, screen } from 'expo-router/testing-library'
import merge from 'lodash/merge'
import { useEffect } from 'react'
import { useStore } from 'react-redux'

import { AppProviders } from '../../src/components/providers/AppProviders'
import { buildAccount, buildCredentials } from './factories/users'
import { network } from './network'
import { createServices } from './services'
import { flushUpdates } from './time'

/**
 * @typedef {object} RenderOptions
 * @property {object | null} [account] The signed-in account; null starts signed out.
 * @property {object} [services] Merged into the fake services.
 */

/** Calls `useValue` in the provider tree and reports each result. */
function HookProbe({ useValue, onValue }) {
  const value = useValue()
  useEffect(() => {
    onValue(value)
  })
  return null
}

const useClients = () => ({ store: useStore(), queryClient: useQueryClient() })

async function renderRoutes(routes, initialUrl, { account = buildAccount(), services: overrides }) {
  const services = merge(createServices(account && buildCredentials(account)), overrides)
  if (account && !network.hasHandler('getAccount')) network.on('getAccount', account)

  const result = { account, services }
  const wrapper = ({ children }) => (
    <AppProviders services={services}>
      <HookProbe useValue={useClients} onValue={(clients) => Object.assign(result, clients)} />
      {children}
    </AppProviders>
  )
  renderRouter(routes, { initialUrl, wrapper })
  await flushUpdates()
  return result
}

/**
 * Renders `element` as the first screen of a stack, inside the real providers. Every other path
 * is an empty screen, so `expect(screen).toHavePathname(…)` shows where the element navigated.
 *
 * @param {React.ReactElement} element
 * @param {RenderOptions & { params?: object }} [options] `params` are the route's parameters.
 */
export function renderScreen(element, { params, ...options } = {}) {
  const routes = {
    _layout: () => <Stack screenOptions={{ headerShown: false }} />,
    index: () => element,
    '[...path]': () => null,
  }
  return renderRoutes(routes, params ? `/?${new URLSearchParams(params)}` : '/', options)
}

/**
 * Renders the real routes and layouts at `url`.
 *
 * @param {string} [url]
 * @param {RenderOptions} [options]
 */
export function renderApp(url = '/', options = {}) {
  return renderRoutes('./src/app', url, options)
}

/** Like `renderScreen`, for a hook. Its latest return value is `result.current`. */
export async function renderAppHook(useValue, options) {
  const result = { current: undefined }
  const element = (
    <HookProbe useValue={useValue} onValue={(current) => Object.assign(result, { current })} />
  )
  return Object.assign(await renderScreen(element, options), { result })
}

/** Unmounts the app as if it were killed. AsyncStorage keeps its content for the next render. */
export async function killApp() {
  await flushUpdates()
  screen.unmount()
}
