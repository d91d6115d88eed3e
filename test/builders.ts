import { utcOffsetAt } from '@/lib/time/days'
import { measurementStore } from '@/stores/MeasurementStore'
import { openApp } from '@/stores/openApp'
import { profileStore } from '@/stores/ProfileStore'

import { createHeadlessServices } from '../dev/standIns/headlessServices'

/** The real stores over in-memory services. Pass `app.services` back in to relaunch. */
export const launch = (services = {}) =>
  openApp({ ...createHeadlessServices(), ...services })

export const aProfile = (fields = {}) => ({
  name: 'Maya',
  sex: 'female',
  birthDate: '1990-05-17',
  heightCm: 170,
  mode: 'normal',
  avatarColor: '#5643DC',
  ...fields,
})

export const aReading = ({ takenAt = Date.now(), ...fields } = {}) => ({
  takenAt,
  utcOffsetMin: utcOffsetAt(takenAt),
  source: 'scale',
  weightKg: 70,
  impedanceOhm: 550,
  placeholderImpedance: false,
  reportedFatPct: null,
  ...fields,
})

export const addProfile = (app, fields) =>
  profileStore(app).getState().add(aProfile(fields))

export const addMeasurement = (app, profile, fields) =>
  measurementStore(app).getState().add(profile.id, aReading(fields))

export const historyOf = (app, profile) =>
  measurementStore(app).getState().load(profile.id)
