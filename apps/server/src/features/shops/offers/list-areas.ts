import type { Area } from '@printmarket/contract'
import { sql } from 'kysely'
import type { Db } from '../../../platform/database/index.ts'

const MOST_AREAS = 200

/** The localities that open shops name. Each stands at the median of its shops, which one wrong pin cannot move. */
export async function listAreas(db: Db): Promise<Area[]> {
  const { rows } = await sql<Area>`
    select locality, city, lat, lng, shop_count from (
      select
        mode() within group (order by locality) as locality,
        mode() within group (order by city) as city,
        percentile_disc(0.5) within group (order by lat) as lat,
        percentile_disc(0.5) within group (order by lng) as lng,
        count(*) as shop_count,
        sum(count(*)) over (partition by lower(city)) as city_count
      from shops
      where not paused and city <> ''
      group by lower(city), lower(locality)
      order by shop_count desc
      limit ${MOST_AREAS}
    ) as area
    order by city_count desc, city, shop_count desc, locality
  `.execute(db)
  return rows
}
