import { PreferenceScreen } from '../../../components/settings/PreferenceScreen'

const OPTIONS = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
]

export default function AppearanceScreen() {
  return <PreferenceScreen name="appearance" options={OPTIONS} />
}
