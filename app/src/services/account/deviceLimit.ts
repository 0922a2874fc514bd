import { t } from 'i18next';
import { backend } from '@services/backend';
import { ask } from '@services/dialog';
import { formatAgo } from '@services/i18n/format';
import { failedWith } from './wording';

/**
 * Runs a call that takes a device slot. When all five are taken, the user removes one and `retry`
 * finishes the call with the refusal's ticket. Null when the user gives up.
 */
export const withFreeSlot = async <Result>(
  call: () => Promise<Result>,
  retry: (ticket: string | undefined) => Promise<Result> = call,
): Promise<Result | null> => {
  try {
    return await call();
  } catch (error) {
    if (!failedWith(error, 'device_limit')) throw error;
    const { devices = [], ticket } = error.details;
    const id = await ask({
      title: t('account.limit.title'),
      message: t('account.limit.message'),
      options: devices
        .filter(({ current }) => !current)
        .map(({ id: value, name, lastSeenAt }) => ({
          label: t('account.limit.remove', { name, when: formatAgo(lastSeenAt, Date.now()) }),
          value,
        })),
      cautious: true,
    });
    if (!id) return null;
    await backend.removeDevice({ id }, { bearer: ticket });
    return withFreeSlot(() => retry(ticket), retry);
  }
};
