// A stand-in for components/ui/Text that reports each commit to React's profiler.
import { Profiler } from 'react'

const { Text: ActualText } = jest.requireActual('../../src/components/ui/Text')
const renderedTexts = new Set()
const recordRender = (text) => renderedTexts.add(text)

export function Text(props) {
  return (
    <Profiler id={String(props.children)} onRender={recordRender}>
      <ActualText {...props} />
    </Profiler>
  )
}

/** Returns the content of each Text that has rendered since `clearRenderedTexts`. */
export const listRenderedTexts = () => [...renderedTexts]

export const clearRenderedTexts = () => renderedTexts.clear()
