import { routes } from '@printmarket/contract'
import { endpoint } from '../../platform/http/endpoint.ts'
import { onePage } from '../../platform/paging.ts'
import { createAddress, deleteAddress, listAddresses, updateAddress } from './addresses.ts'
import { createProfile, updateProfile } from './profile.ts'
import { createSession, endSession } from './sessions.ts'

export const accountEndpoints = [
  endpoint(routes.createSession, async (ctx, { identity }) => ({
    token: await createSession(ctx, identity),
    user: identity.caller,
  })),
  endpoint(routes.endSession, (ctx, { identity }) => endSession(ctx, identity)),
  endpoint(routes.createProfile, (ctx, { identity, body }) =>
    createProfile(ctx, identity.googleSub, body),
  ),
  endpoint(routes.getProfile, (_ctx, { caller }) => caller),
  endpoint(routes.updateProfile, (ctx, { caller, body }) => updateProfile(ctx, caller, body)),
  endpoint(routes.listAddresses, async (ctx, { caller }) =>
    onePage(await listAddresses(ctx.db, caller)),
  ),
  endpoint(routes.createAddress, (ctx, { caller, body }) => createAddress(ctx, caller, body)),
  endpoint(routes.updateAddress, (ctx, { caller, id, body }) =>
    updateAddress(ctx, caller, id, body),
  ),
  endpoint(routes.deleteAddress, (ctx, { caller, id }) => deleteAddress(ctx, caller, id)),
]
