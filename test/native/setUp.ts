// Replaces only what needs a phone's native code. The rest of each library runs.

// The Bluetooth library looks for its native module as it loads.
import '../scales/nativeBle'

globalThis.expo.modules.ExpoKeepAwake = {
  activate: jest.fn(),
  deactivate: jest.fn(),
}

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
)
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'))
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }))
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
  () => ({ open: jest.fn() }),
)
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker',
  () => ({ open: jest.fn() }),
)
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
)
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
)

// The mock's own font has no width, and the chart leaves such labels out.
jest.mock('@shopify/react-native-skia', () => {
  const mock = jest
    .requireActual('@shopify/react-native-skia/lib/module/mock')
    .Mock(globalThis.CanvasKit)
  const { Skia } = mock
  const file =
    require.resolve('@expo-google-fonts/lato/400Regular/Lato_400Regular.ttf')
  const data = Skia.Data.fromBytes(
    jest.requireActual('node:fs').readFileSync(file),
  )
  const font = Skia.Font(Skia.Typeface.MakeFreeTypeFaceFromData(data), 12)
  return { ...mock, useFont: () => font }
})

// Metro takes the source. In the compiled copy, Babel cannot find the worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual(
    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  ),
)

// The list's own Jest set-up names an export that it no longer has.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: sized(400),
    measureFirstChildLayout: sized(0),
    measureItemLayout: sized(100),
  }
})

// The preset's Modal never waits for iOS, and its AppState never changes.
jest.unmock('react-native/Libraries/Modal/Modal')
jest.unmock('react-native/Libraries/AppState/AppState')
jest.mock('react-native/Libraries/AppState/NativeAppState', () => ({
  getConstants: () => ({ initialAppState: 'active' }),
  getCurrentAppState: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}))

// With an empty cache, a screen's libraries are compiled inside the first test that opens it.
jest.setTimeout(180_000)

// Hermes lacks these, and the libraries must manage without them too.
for (const name of ['PluralRules', 'ListFormat', 'RelativeTimeFormat'])
  delete Intl[name]

// What libraries say about their own code.
const NOT_OURS = /InteractionManager has been deprecated/

const complaints = []

beforeEach(() => {
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...words) => {
      if (!NOT_OURS.test(words[0])) complaints.push(words.join(' '))
    })
  }
})

// On a phone, each of these would be a yellow or red box.
afterEach(() => expect([...new Set(complaints.splice(0))]).toEqual([]))
