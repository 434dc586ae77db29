import * as fs from 'node:fs'
import { fileURLToPath, pathToFileURL } from 'node:url'
import { GIB } from '@noria/core/lib/units'
import { phone } from './phoneState'

export const Paths = {
  cache: { uri: `${pathToFileURL(phone.cacheDirectory)}/` },
  get availableDiskSpace() {
    return phone.faults.isDiskFull ? 0 : 10 * GIB
  },
}

export class Directory {
  constructor(uri) {
    this.path = fileURLToPath(uri)
  }
  create({ intermediates }) {
    fs.mkdirSync(this.path, { recursive: intermediates })
  }
}

export class File {
  constructor(uri) {
    this.isContentUri = uri.startsWith('content://')
    this.path = phone.pathByContentUri.get(uri) ?? fileURLToPath(uri)
  }
  get exists() {
    return fs.statSync(this.path, { throwIfNoEntry: false })?.isFile() ?? false
  }
  get size() {
    if (!this.exists) return null
    return this.isContentUri && phone.faults.hasUnknownSize ? 0 : fs.statSync(this.path).size
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8')
  }
  async copy(destination) {
    fs.copyFileSync(this.path, destination.path)
  }
}
