import type { MassUnit } from './types'

/**
 * What a column may be called, without its unit. Case, accents, spaces and
 * punctuation do not count. Of two columns with one role, the earlier word wins.
 */
export const HEADER_WORDS = {
  date: `date, date time, date and time, measurement date, date of measurement, date measured,
    date recorded, measure date, record date, entry date, log date, weight date, weigh-in date,
    measured at, taken at, recorded at, logged at, start date,
    Datum, Datum/Zeit, Datum/Uhrzeit, Datum und Uhrzeit, Messdatum,
    date et heure, date/heure, date de mesure, date de la mesure,
    fecha, fecha y hora, fecha/hora, fecha de medición, fecha de la medición,
    data, data e ora, data/ora, data e hora, data/hora, data della misurazione, data da medição,
    datum en tijd, datum/tijd, meetdatum, dato, päivämäärä, data pomiaru, tarih, tanggal,
    дата, дата и время, ημερομηνία, 日期, 测量日期, 測量日期, 日付, 日時, 測定日, 測定日時, 날짜, 측정일,
    day, Tag, jour, giorno, día, päivä`,

  /** With no date column, this is expected to hold the date too. */
  time: `time of measurement, measurement time, measure time, measuring time, start time, time,
    time of day, local time, hour, timestamp,
    Messzeit, Messzeitpunkt, Zeit der Messung, Zeitpunkt der Messung, Zeitpunkt, Uhrzeit, Zeit, Zeitstempel,
    heure de mesure, heure de la mesure, temps de mesure, heure, temps, durée, horodatage,
    hora de medición, hora de la medición, tiempo de medición, hora da medição, hora, horário, tiempo,
    ora della misurazione, ora di misurazione, tempo di misurazione, ora, orario, tempo,
    meettijd, tijdstip van meting, tijd, tijdstip, tid, aika, czas pomiaru, godzina, czas, čas, idő,
    saat, zaman, waktu, время измерения, время, час, ώρα,
    测量时间, 測量時間, 測定時間, 时间, 時間, 時刻, 측정 시간, 시간`,

  weight: `weight, body weight, body mass, scale weight, measured weight, recorded weight,
    weight recorded, actual weight, current weight, daily weight, my weight, weight/body mass,
    weight value, weigh-in, wt, recorded, Gewicht, Körpergewicht, lichaamsgewicht, poids,
    poids corporel, peso, peso corporal, peso corporeo, vikt, vekt, vægt, paino, waga, masa ciała,
    hmotnost, hmotnosť, váha, súly, testsúly, greutate, ağırlık, berat, berat badan, вес, масса тела,
    вага, βάρος, 体重, 體重, 重量, 체중, 몸무게, average weight, mass`,

  /** A percentage, unless a unit of mass comes with it. */
  fat: `body fat, body fat rate, body fat ratio, percent body fat, total body fat, fat rate, fat ratio,
    actual fat, fat, BF, PBF, Körperfett, Koerperfett, Körperfettanteil, KFA, Fettanteil, Fett,
    graisse corporelle, taux de graisse, taux de graisse corporelle, taux de masse grasse,
    pourcentage de graisse corporelle, de graisse corporelle, de graisse, graisse, gras,
    masse grasse, masse graisseuse, MG, grasa corporal, porcentaje de grasa corporal, porcentaje de grasa,
    de grasa corporal, de grasa, grasa, grasso corporeo, percentuale di grasso corporeo,
    di grasso corporeo, grasso, massa grassa, gordura corporal, percentual de gordura,
    de gordura corporal, de gordura, gordura, lichaamsvet, vet, kroppsfett, fettprocent, kropsfedt,
    fedtprocent, rasvaprosentti, kehon rasva, tkanka tłuszczowa, tłuszcz, tělesný tuk, tuk, testzsír,
    vücut yağı, yağ oranı, жир, жира, процент жира, телесный жир, содержание жира,
    体脂, 体脂率, 體脂, 體脂率, 体脂肪, 体脂肪率, 體脂肪, 體脂肪率, 脂肪率, 脂肪, 체지방, 체지방률`,

  /** In the weight's unit, unless another comes with it. */
  fatMass: `fat mass, body fat mass, fat weight, Fettmasse, Körperfettmasse, masa grasa,
    masa de grasa, masa grasa corporal, massa gorda, vetmassa, fettmassa, fedtmasse, rasvamassa,
    masa tłuszczowa, hmotnost tuku, жировая масса, масса жира, 脂肪量, 体脂肪量, 體脂肪量, 체지방량`,

  person: `profile, profile name, family members, family member, member, member name, person,
    user name, user, nickname, who, first name, name, user id, Familienmitglieder, Familienmitglied,
    Mitglied, Benutzer, Profil, membres de la famille, membre de la famille, utilisateur, prénom, nom,
    miembros de la familia, miembro de la familia, familiares, usuario, perfil, nombre,
    membri della famiglia, familiari, utente, profilo, membros da família, nome, gezinsleden,
    familieleden, gebruiker, naam, namn, navn, nimi, użytkownik, imię, пользователь, имя,
    家庭成员, 成员, 用户, 昵称, 姓名, 家族, 家族メンバー, メンバー, ユーザー, 名前, 사용자, 이름`,

  unit: 'weight unit, weight units, unit, units, Einheit, unité, unidad, unità, unidade, eenheid, 单位, 単位',
  height: 'height',
  offset: 'time offset',
  deleted: 'deleted, is deleted',

  /** Some files have a row per figure: one column says what it is, and another holds it. */
  kind: 'metric, measurement, measurement type, type',
  value: 'value, amount',
}

export type Role = keyof typeof HEADER_WORDS

/** In front of a column's name, an exporter's own or a time of day changes nothing. */
export const HEADER_PREFIX =
  /^(comsamsunghealthweight|hkquantitytypeidentifier|(morning|evening|am|pm)(?=weight))/

/** Beside the second column, the first is about barbells, food or a summary. Both are squashed. */
export const FALSE_FRIENDS = [
  { word: /^weight/, beside: /^(reps|repetitions)$/ },
  { word: /^(fat|fett|vet|grasa|gordura)g?$/, beside: /carb|kohlenh|koolh/ },
  { word: /^startdate$/, beside: /^(current|goal|target)/ },
]

export interface Habits {
  unit?: MassUnit
  /** Only the height column tells people apart. */
  peopleByHeight?: boolean
  /** Times are UTC, and the offset column says where they were taken. */
  utcWithOffset?: boolean
  /** `+00:00` is the zone of the weigh-in, not just a way to write an instant. */
  trueOffsets?: boolean
  /** Body fat with no unit may be a mass. */
  fatIsUnclear?: boolean
}

/** What a header settles by being recognisable: it has all of these squashed words. */
export const KNOWN_HEADERS: (Habits & { words: string[] })[] = [
  // Kinweigh
  { words: ['profile', 'weightkg', 'bodyfatpct'], trueOffsets: true },
  // openScale 2
  {
    words: ['datetime', 'comment', 'bone', 'hip', 'muscle', 'water'],
    unit: 'kg',
  },
  // Zepp Life and Mi Fit
  {
    words: ['fatrate', 'bodywaterrate', 'musclerate'],
    unit: 'kg',
    peopleByHeight: true,
  },
  // Libra
  { words: ['weighttrend', 'bodyfattrend'], fatIsUnclear: true },
  // Samsung Health
  { words: ['starttime', 'timeoffset'], unit: 'kg', utcWithOffset: true },
]
