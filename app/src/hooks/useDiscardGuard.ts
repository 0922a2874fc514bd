import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from '@services/dialog';
import { useAppSelector } from './redux';

/** Asks before a screen with unsaved typing is left. */
export const useDiscardGuard = (unsaved: boolean): void => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Being signed out is no choice of the user's, so it asks nothing.
  const inApp = useAppSelector(state => state.session.phase === 'ready');
  usePreventRemove(unsaved && inApp, async ({ data }) => {
    const discard = await confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      action: t('common.discard'),
      dismissLabel: t('common.keepEditing'),
    });
    if (discard) navigation.dispatch(data.action);
  });
};
