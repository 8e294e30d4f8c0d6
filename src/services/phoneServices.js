import { DatePicker } from './DatePicker'
import { haptics } from './haptics'
import { localFiles } from './localFiles'
import { mediaPicker } from './mediaPicker'
import { push } from './push'
import { sharing } from './sharing'
import { systemAppearance } from './systemAppearance'
import { systemSettings } from './systemSettings'
import { revocationStorage, tokenStorage } from './tokenStorage'

/** The adapters over the phone's APIs. An entry adds `serverUrl` and `compressVideo`. */
export const phoneServices = {
  DatePicker,
  haptics,
  localFiles,
  mediaPicker,
  push,
  revocationStorage,
  sharing,
  systemAppearance,
  systemSettings,
  tokenStorage,
}
