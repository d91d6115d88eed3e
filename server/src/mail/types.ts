export interface Mailer {
  /** Resolves once the mail is accepted for delivery. */
  sendCode: (email: string, code: string) => Promise<void>
  close?: () => void
}
