import { afterEach, beforeEach, jest } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { configure, fireEvent, render, screen } from '@testing-library/react-native'
import { randomUUID } from 'expo-crypto'
import { ExpoRoot } from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'
import { sessionStore } from '@/platform/session-store'

export { serverAddress as origin } from '@/platform/server-address'

type Name = string | RegExp

configure({ asyncUtilTimeout: 30_000 })

const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')]

// A real server answers when it likes, and not inside React's `act`.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }))

afterEach(async () => {
  await Promise.all([sessionStore.clear(), AsyncStorage.clear()])
  const said = complaints.flatMap(({ mock }) => mock.calls)
  for (const complaint of complaints) complaint.mockClear()
  if (said.length > 0) throw new Error(`The app complained:\n${said.join('\n')}`)
})

/** Starts the whole app. The router's own `renderRouter` fakes the clock, which a real server cannot follow. */
export async function launch(location = '/'): Promise<void> {
  await render(<ExpoRoot context={getMockContext('src/app')} location={location} />)
}

export async function launchAs({ token = '' }: { token?: string }, location = '/'): Promise<void> {
  await sessionStore.write(JSON.stringify({ id: randomUUID(), token }), false)
  await launch(location)
}

/** Waits until it can be pressed. Of several, the last is the one on top. */
export async function tap(name: Name, role = 'button'): Promise<void> {
  const found = await screen.findAllByRole(role, { name, disabled: false })
  await fireEvent.press(found.reduce((_, later) => later))
}

export async function type(label: Name, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text)
}

/** Waits for these words to be on the screen, and fails if they never are. */
export async function see(text: Name): Promise<void> {
  await screen.findAllByText(text)
}
