import { t } from 'i18next';
import { reportCrash } from '@services/telemetry';
import { notify } from '.';

/** Waits for a change to be stored, and tells the user if it was not. */
export const attempt = async (change: Promise<unknown>): Promise<boolean> => {
  try {
    await change;
    return true;
  } catch (error) {
    reportCrash(error);
    notify(t('common.saveFailed'));
    return false;
  }
};
