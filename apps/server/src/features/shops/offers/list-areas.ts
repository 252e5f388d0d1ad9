import type { Area } from '@printmarket/contract'
import { sql } from 'kysely'
import type { Context } from '../../../context.ts'
import type { Db } from '../../../platform/database/index.ts'
import { later, MINUTE_MS } from '../../../platform/time.ts'

const MOST_AREAS = 200

/** The localities that open shops name. Each stands at the median of its shops, which one wrong pin cannot move. */
async function readAreas(db: Db): Promise<Area[]> {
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

const remembered = new WeakMap<Db, { areas: Area[]; until: Date }>()

/** Finding the areas reads every shop, and they hardly change, so each process does so once a minute. */
export async function listAreas({ db, now }: Context): Promise<Area[]> {
  const known = remembered.get(db)
  if (known && now() < known.until) return known.areas
  const areas = await readAreas(db)
  remembered.set(db, { areas, until: later(now(), MINUTE_MS) })
  return areas
}
