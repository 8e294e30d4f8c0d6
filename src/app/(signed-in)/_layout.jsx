import { Stack } from 'expo-router'

import { ChatEffects } from '../../components/chat/ChatEffects'
import {
  MODAL_OPTIONS,
  SHEET_OPTIONS,
  STACK_OPTIONS,
} from '../../components/navigation/stackOptions'
import { NotificationEffects } from '../../components/notifications/NotificationEffects'
import { LocaleEffects } from '../../components/settings/LocaleEffects'
import { ShareLinkEffects } from '../../components/sharing/ShareLinkEffects'

// A deep link opens above the tabs, so that Back leads to the feed.
export const unstable_settings = { anchor: '(tabs)' }

export default function SignedInLayout() {
  return (
    <>
      <ChatEffects />
      <LocaleEffects />
      <NotificationEffects />
      <ShareLinkEffects />
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="compose" options={MODAL_OPTIONS} />
        <Stack.Screen name="report" options={SHEET_OPTIONS} />
      </Stack>
    </>
  )
}
