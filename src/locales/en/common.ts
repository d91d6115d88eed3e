export const common = {
  offline: 'No connection',
  unexpected: 'Something went wrong. Nothing was changed.',
}
