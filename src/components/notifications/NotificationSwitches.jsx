import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'

import { NOTIFICATION_GROUPS, NOTIFICATION_ICONS } from '../../constants/notificationKinds'
import { useNotificationSwitches } from '../../hooks/notifications/useNotificationSwitches'
import { Card } from '../ui/Card'
import { SectionHeader } from '../ui/SectionHeader'
import { SwitchRow } from '../ui/SwitchRow'

/** @param {{ account: import('../../api/generated/types').Account }} props */
export function NotificationSwitches({ account }) {
  const { t } = useTranslation('notifications')
  const { isEnabled, setEnabled } = useNotificationSwitches(account)

  return Object.entries(NOTIFICATION_GROUPS).map(([group, kinds]) => (
    <Fragment key={group}>
      <SectionHeader title={t(`settings.groups.${group}`)} />
      <Card padded={false}>
        {kinds.map((kind) => (
          <SwitchRow
            key={kind}
            icon={`${NOTIFICATION_ICONS[kind]}-outline`}
            title={t(`settings.kinds.${kind}.title`)}
            subtitle={t(`settings.kinds.${kind}.description`)}
            value={isEnabled(kind)}
            onValueChange={(value) => setEnabled(kind, value)}
          />
        ))}
      </Card>
    </Fragment>
  ))
}
