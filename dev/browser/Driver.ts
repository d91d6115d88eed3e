import type { Locator, Page } from '@playwright/test'

type Name = string | RegExp

export interface Person {
  name: string
  sex: 'Female' | 'Male'
  birthDate: string
  heightCm: string
  mode?: 'Athlete' | 'Pregnancy'
}

export const MAYA: Person = {
  name: 'Maya',
  sex: 'Female',
  birthDate: '1990-05-17',
  heightCm: '170',
}
export const TOM: Person = {
  name: 'Tom',
  sex: 'Male',
  birthDate: '1985-03-02',
  heightCm: '180',
}

/** Uses the development build as a person would, for browser tests, benchmarks and screenshots. */
export class Driver {
  readonly page: Page

  constructor(page: Page) {
    this.page = page
  }

  /** A string must match whole; a pattern may match a part. */
  role(role: Parameters<Page['getByRole']>[0], name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true })
  }

  /** Text on the screen in front. Tabs and screens behind it stay in the page. */
  text(text: Name): Locator {
    const inFront = this.page.locator(':not([aria-hidden="true"] *):visible')
    return this.page.getByText(text, { exact: true }).and(inFront)
  }

  /** The last match is the one in a sheet, when one is open. */
  field(label: Name): Locator {
    return this.role('textbox', label).last()
  }

  tap(name: Name): Promise<void> {
    return this.role('button', name).last().click()
  }

  tapInSheet(name: Name): Promise<void> {
    return this.page
      .getByRole('dialog')
      .getByRole('button', { name, exact: true })
      .click()
  }

  sheetClosed(): Promise<void> {
    return this.page.getByRole('dialog').waitFor({ state: 'detached' })
  }

  choose(name: Name): Promise<void> {
    return this.role('radio', name).click()
  }

  tab(name: string): Promise<void> {
    return this.role('tab', name).click()
  }

  /** Taps controls of the developer panel, and waits for each to finish. */
  async panel(...labels: string[]): Promise<void> {
    const toggle = this.role('button', /^Developer panel/)
    await toggle.click()
    for (const label of labels) {
      const control = this.role('button', label).or(this.role('radio', label))
      await control.click()
      await control
        .and(this.page.locator(':not([disabled])'))
        .waitFor({ timeout: 120_000 })
    }
    await toggle.click()
  }

  async fillProfile({
    name,
    sex,
    birthDate,
    heightCm,
    mode,
  }: Person): Promise<void> {
    await this.field('Name').fill(name)
    await this.choose(sex)
    await this.field('Birth date').fill(birthDate)
    await this.field('Height (cm)').fill(heightCm)
    if (mode) await this.choose(new RegExp(`^${mode}`))
    await this.tap('Create profile')
  }

  /** From a fresh install to Scale setup. */
  async onboard(person = MAYA): Promise<void> {
    await this.tap('I understand')
    await this.tap('Continue')
    await this.fillProfile(person)
  }

  /** From a fresh install to Measure. */
  async setUp(scale: 'demo' | 'okok' | 'none', person = MAYA): Promise<void> {
    await this.onboard(person)
    if (scale === 'okok') await this.tap('Search')
    await this.tap(
      { demo: /^Demo scale/, okok: /^OKOK scale/, none: 'Set up later' }[scale],
    )
    await this.text('Step on').waitFor()
  }

  async addProfile(person: Person): Promise<void> {
    await this.tap(/switch profile$/)
    await this.tapInSheet(/^Add profile/)
    await this.fillProfile(person)
    await this.role('button', `${person.name}, switch profile`).waitFor()
  }

  async switchTo(name: string): Promise<void> {
    await this.tap(/switch profile$/)
    await this.tapInSheet(name)
    await this.sheetClosed()
  }

  /** Ends on Measure. */
  async enterWeight(
    weightKg: string,
    { date = '', bodyFat = '' } = {},
  ): Promise<void> {
    await this.tab('Measure')
    await this.tap('Enter weight by hand')
    await this.field('Weight (kg)').fill(weightKg)
    if (bodyFat) await this.field('Body fat (%)').fill(bodyFat)
    if (date) await this.field('Date').fill(date)
    await this.tap('Save')
    await this.sheetClosed()
  }

  async startDemo(weightKg: string): Promise<void> {
    await this.field('Demo weight (kg)').fill(weightKg)
    await this.tap('Start demo weigh-in')
  }

  async standOnOkok(weightKg: string): Promise<void> {
    await this.tap(/^Developer panel/)
    await this.field('OKOK load').fill(weightKg)
    await this.tap('Stand on it')
    // Not a real click: on a slow machine the sheet may be up by now.
    await this.role('button', /^Developer panel/).dispatchEvent('click')
  }

  async pickFile(
    button: Name,
    name: string,
    content: string | Buffer,
  ): Promise<void> {
    const opening = this.page.waitForEvent('filechooser')
    await this.tap(button)
    const file = {
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    }
    await (await opening).setFiles(file)
  }

  async download(button: Name): Promise<Buffer> {
    const starting = this.page.waitForEvent('download')
    await this.tap(button)
    const stream = await (await starting).createReadStream()
    return Buffer.concat(await stream.toArray())
  }

  /** On the Backup screen. By default the code is the in-memory backup's. */
  async signIn(
    email: string,
    codeFor?: (email: string) => string,
  ): Promise<void> {
    await this.field('Email').fill(email)
    await this.tap('Send code')
    await this.field('Code').waitFor()
    const bar = await this.role('button', /^Developer panel/).innerText()
    await this.field('Code').fill(codeFor?.(email) ?? bar.slice(-6))
    await this.tap('Sign in')
    await this.role('button', 'Sign out').waitFor()
  }
}
