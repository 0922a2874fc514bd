import { ApiError } from '@iptv-player/contract';
import type { Context } from '../context';
import { devices } from '../db/schema';
import type { Handlers } from '../http/api';
import { isDevice, listDevices, removeDevice } from './devices';

export const deviceHandlers = (
  context: Context,
): Handlers<'listDevices' | 'removeDevice' | 'registerPush'> => ({
  async listDevices(_, { userId, deviceId }) {
    return { devices: await listDevices(context, userId, deviceId) };
  },

  async removeDevice({ id }, { userId }) {
    if ((await removeDevice(context, userId, id)) === 0) {
      throw new ApiError('not_found');
    }
    return {};
  },

  async registerPush({ token }, { userId, deviceId }) {
    await context.db
      .update(devices)
      .set({ sealedPushToken: token && context.vault.seal(token, userId) })
      .where(isDevice(userId, deviceId));
    return {};
  },
});
