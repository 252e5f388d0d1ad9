import { Disk } from 'flydrive'
import { FSDriver } from 'flydrive/drivers/fs'

export function localDisk(folder: string): Disk {
  return new Disk(new FSDriver({ location: folder, visibility: 'private' }))
}
