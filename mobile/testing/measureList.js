import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { terminateApp } from './renderApp'

// The first launches load and optimise the modules, and are not counted.
const WARM_UP_COUNT = 8
const SAMPLE_COUNT = 7

// Taken before jest's fake timers replace `performance`.
const getRealTimeMs = performance.now.bind(performance)

export function printFigure(text) {
  process.stdout.write(`[${Platform.OS}] ${text}\n`)
}

/**
 * Launches the app with `open` several times, and prints the mounted rows and the median time from
 * the launch to the settled first rows. `rowPattern` matches one text in each row.
 */
export async function measureList({ label, open, rowPattern }) {
  const durationsMs = []
  let mountedRowCount
  for (let index = 0; index < WARM_UP_COUNT + SAMPLE_COUNT; index++) {
    const startMs = getRealTimeMs()
    await open()
    if (index >= WARM_UP_COUNT) durationsMs.push(getRealTimeMs() - startMs)
    mountedRowCount = screen.getAllByText(rowPattern).length
    await terminateApp()
  }
  const medianMs = durationsMs.sort((first, second) => first - second)[(SAMPLE_COUNT - 1) / 2]
  printFigure(`${label}: ${mountedRowCount} rows mounted, first rows in ${Math.round(medianMs)} ms`)
}
