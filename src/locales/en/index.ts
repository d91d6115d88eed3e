import { common } from './common'
import { csv } from './csv'
import { scaleFamilies } from './scaleFamilies'
import { storage } from './storage'

export const en = { common, csv, scaleFamilies, storage }
