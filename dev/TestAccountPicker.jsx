import { Button } from '../src/components/ui/Button'
import { showActionMenu } from '../src/components/ui/SheetHost'
import testAccounts from './test-accounts.json'

/**
 * Offers the seeded accounts on the sign-in screen.
 * @param {{ onSelect: (credentials: { email: string, password: string }) => void }} props
 */
export function TestAccountPicker({ onSelect }) {
  function showAccounts() {
    showActionMenu({
      title: 'Test accounts',
      actions: testAccounts.map(({ email, password, handle, role }) => ({
        label: role === 'moderator' ? `@${handle} (moderator)` : `@${handle}`,
        icon: role === 'moderator' ? 'shield-checkmark-outline' : 'person-outline',
        onPress: () => onSelect({ email, password }),
      })),
    })
  }

  return (
    <Button
      label="Use a test account"
      variant="tonal"
      icon="flask-outline"
      onPress={showAccounts}
    />
  )
}
