import { type ReactNode, useState } from 'react'

import { TextBox } from '@/components/forms/TextBox'
import { readNumber } from '@/lib/units/readNumber'

import { Actions, Group, Modes } from './controls'
import type { PanelProps } from './types'

export function RadioControls({
  radio,
  scene,
  services,
}: PanelProps): ReactNode {
  const [load, setLoad] = useState('70')
  if (!radio || !scene) return null

  const stepOn = (): void => {
    const [weightKg] = readNumber(load)
    if (weightKg === undefined) throw new Error(`"${load}" is not a number`)
    scene.stepOn(weightKg)
  }
  const playCapture = async (): Promise<void> => {
    const file = await services.files.pick()
    if (file) scene.playCapture(new TextDecoder().decode(await file.read()))
  }

  return (
    <Group title="Radio">
      <Modes
        of={{
          'Radio on': () => radio.setProblem(null),
          'Radio off': () => radio.setProblem('bluetoothOff'),
          'Deny permission': () => radio.setProblem('denied'),
          'Location off': () => radio.setProblem('locationOff'),
        }}
      />
      <Modes
        of={{
          'OKOK nearby': () => scene.setScaleNearby(true),
          'Nothing nearby': () => scene.setScaleNearby(false),
        }}
      />
      <Modes
        of={{
          Quiet: () => scene.setFlood(0),
          '500 adverts a second': () => scene.setFlood(500),
        }}
      />
      <TextBox
        label="OKOK load"
        unit="kg on the OKOK"
        invalid={false}
        value={load}
        onChangeText={setLoad}
      />
      <Actions
        of={{
          'Stand on it': stepOn,
          Disconnect: scene.disconnect,
          'Play a capture file': playCapture,
        }}
      />
    </Group>
  )
}

export function DemoScaleControls({ state }: PanelProps): ReactNode {
  return (
    <Group title="The next demo reading">
      <Modes
        of={{
          'With impedance': () => state.setState({ demo: {} }),
          'No impedance': () =>
            state.setState({ demo: { sendsImpedance: false } }),
          'Drops the link': () =>
            state.setState({ demo: { disconnects: true } }),
        }}
      />
    </Group>
  )
}
