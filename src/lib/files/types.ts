export interface OutgoingFile {
  name: string
  mimeType: 'text/csv' | 'application/json' | 'application/gzip'
  content: string | Uint8Array
}

export interface PickedFile {
  name: string
  /** Known before reading, so that an oversized file can be refused unread. */
  sizeBytes: number
  read: () => Promise<Uint8Array>
}

export interface Files {
  /** Resolves the same way whether the user shares the file or cancels. */
  share: (file: OutgoingFile) => Promise<void>
  /** Null when the user cancels. */
  pick: () => Promise<PickedFile | null>
  /** Deletes the copies that earlier shares and picks left on the device. */
  clearLeftovers: () => Promise<void>
}
