import DateTimePicker from '@react-native-community/datetimepicker'
import moment from 'moment'
import { useCallback, useLayoutEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import { useTheme } from '../hooks/theme/useTheme'

const DATE_FORMAT = 'YYYY-MM-DD'

const parseLocalDate = (date) => moment(date, DATE_FORMAT).toDate()

/**
 * Inline wheels on iOS, the system dialog on Android. Dates are calendar dates (YYYY-MM-DD).
 * @param {object} props
 * @param {string} props.value Empty until a date is chosen.
 * @param {string} props.initialValue Shown while `value` is empty.
 * @param {string} props.maximumDate
 * @param {(date: string) => void} props.onChange
 * @param {() => void} props.onDismiss Called when the Android dialog closes.
 * @param {string} props.label
 */
export function DatePicker({ value, initialValue, maximumDate, onChange, onDismiss, label }) {
  const { i18n } = useTranslation()
  const { isDark } = useTheme()

  // The Android dialog resets its selection whenever a callback's identity changes.
  const callbacksRef = useRef({ onChange, onDismiss })
  useLayoutEffect(() => {
    callbacksRef.current = { onChange, onDismiss }
  })
  const handleDismiss = useCallback(() => callbacksRef.current.onDismiss(), [])
  const handleValueChange = useCallback((_event, date) => {
    callbacksRef.current.onChange(moment(date).format(DATE_FORMAT))
    if (Platform.OS === 'android') callbacksRef.current.onDismiss()
  }, [])

  return (
    <DateTimePicker
      mode="date"
      display="spinner"
      value={parseLocalDate(value || initialValue)}
      maximumDate={parseLocalDate(maximumDate)}
      locale={i18n.language}
      themeVariant={isDark ? 'dark' : 'light'}
      accessibilityLabel={label}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  )
}
