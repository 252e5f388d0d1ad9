import { pathOf, routes } from '@printmarket/contract'
import type { PersonalData } from '../../platform/personal-data.ts'
import { artworkColumns } from './library.ts'

export const artworkData: PersonalData = {
  async export(db, { id }) {
    const artworks = await db
      .selectFrom('artworks')
      .select([...artworkColumns, 'prompt', 'recipe'])
      .where('userId', '=', id)
      .orderBy('id')
      .execute()
    return {
      artworks: artworks.map((artwork) => ({
        ...artwork,
        file: pathOf(routes.getArtworkFile, artwork),
      })),
    }
  },
  async erase(trx, { id }) {
    await trx.deleteFrom('artworks').where('userId', '=', id).execute()
  },
}
