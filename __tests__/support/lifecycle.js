import AsyncStorage from '@react-native-async-storage/async-storage'
import axios from 'axios'

import { resetDevice } from './device'
import { handleRequest, network } from './network'
import { socket } from './socket'

axios.defaults.adapter = handleRequest

beforeEach(async () => {
  jest.clearAllTimers()
  jest.clearAllMocks()
  network.reset()
  socket.reset()
  resetDevice()
  await AsyncStorage.clear()
})
