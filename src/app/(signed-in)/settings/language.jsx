import { PreferenceScreen } from '../../../components/settings/PreferenceScreen'

const OPTIONS = [{ value: 'system' }, { value: 'en' }, { value: 'es' }]

export default function LanguageScreen() {
  return <PreferenceScreen name="language" options={OPTIONS} />
}
