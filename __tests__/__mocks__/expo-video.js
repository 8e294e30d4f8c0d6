import { useState } from 'react'
import { View } from 'react-native'

class FakeVideoPlayer {
  listeners = new Set()
  status = 'readyToPlay'
  playing = false
  muted = false
  currentTime = 0

  constructor({ uri, headers }) {
    this.uri = uri
    this.headers = headers
  }

  play() {
    this.playing = true
  }

  pause() {
    this.playing = false
  }

  addListener(eventName, callback) {
    const listener = { eventName, callback }
    this.listeners.add(listener)
    return { remove: () => this.listeners.delete(listener) }
  }

  emit(eventName, payload) {
    for (const listener of this.listeners) {
      if (listener.eventName === eventName) listener.callback(payload)
    }
  }
}

export function useVideoPlayer(source, setUp) {
  const [player] = useState(() => {
    const newPlayer = new FakeVideoPlayer(source)
    setUp(newPlayer)
    return newPlayer
  })
  return player
}

/** A test reaches the player through `screen.getByTestId('video-view').props.player`. */
export const VideoView = (props) => <View testID="video-view" {...props} />
