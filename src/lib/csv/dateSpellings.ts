import type { DateOrder } from './types'

export type Spelling = string | Partial<Record<DateOrder, string>>

/**
 * The order of day, month and year by a date's shape: `Y` is four digits, `N`
 * one or two, and `M` a month's name. Some shapes leave the order open.
 */
export const DATE_SPELLINGS: Record<string, Spelling | undefined> = {
  YNN: 'ymd',
  YMN: 'ymd',
  NMY: 'dmy',
  MNY: 'mdy',
  NMN: 'dmy',
  MNN: 'mdy',
  NNY: { dayFirst: 'dmy', monthFirst: 'mdy' },
  NNN: { dayFirst: 'dmy', monthFirst: 'mdy', yearFirst: 'ymd' },
}

/** A squashed header may spell the order out, as "Date (dd/mm/yyyy)" does. */
export const STATED_ORDERS: Record<DateOrder, RegExp> = {
  dayFirst: /(dd|jj|gg)mm(yy|aa)|(dd|tt)mmjj/,
  monthFirst: /mmdd(yy|aa)/,
  yearFirst: /yymmdd/,
}

/** Folded. Any start of three letters or more counts, if only one month has it. */
export const MONTH_NAMES = [
  'january januari janner janvier enero gennaio janeiro stycznia styczen января январь ocak',
  'february februari feber fevrier febrero febbraio fevereiro lutego luty февраля февраль subat',
  'march marz mrz mars marzo marco maart mrt marts maret marca marzec марта',
  'april avril abril aprile kwietnia kwiecien апреля апрель nisan',
  'may mai mayo maggio maio mei maja мая маи mayis',
  'june juni juin junio giugno junho czerwca czerwiec июня июнь haziran',
  'july juli juillet julio luglio julho lipca lipiec июля июль temmuz',
  'august augusti augustus aout agosto agustus sierpnia sierpien августа agustos',
  'september septembre septiembre settembre setembro wrzesnia wrzesien сентября сентябрь eylul',
  'october oktober octobre octubre ottobre outubro pazdziernika октября октябрь ekim',
  'november novembre noviembre novembro listopada ноября ноябрь kasim',
  'december dezember desember decembre diciembre dicembre dezembro grudnia grudzien декабря декабрь aralik',
]

/** Folded patterns for the two halves of a 12-hour clock. */
export const BEFORE_NOON =
  'a\\.? ?m\\b\\.?|vorm\\.?|oo\\b|π\\.?μ|ص|上午|早上|凌晨|午前|오전'
export const AFTER_NOON =
  'p\\.? ?m\\b\\.?|nachm\\.?|os\\b|μ\\.?μ|م|下午|晚上|午後|오후'

/** Hours ahead of UTC, for the zone names that mean one thing. */
export const ZONE_HOURS: Record<string, number | undefined> = {
  z: 0,
  utc: 0,
  gmt: 0,
  cet: 1,
  cest: 2,
  eet: 2,
  eest: 3,
  jst: 9,
  aest: 10,
  aedt: 11,
  edt: -4,
  est: -5,
  cdt: -5,
  mdt: -6,
  mst: -7,
  pdt: -7,
  pst: -8,
}
