import { useNavigation } from '@react-navigation/native';
import AddGlyph from 'lucide-static/icons/plus.svg';
import SourceGlyph from 'lucide-static/icons/satellite-dish.svg';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/Controls/Button';
import { MessageView } from '@components/Status/StateViews';

export const NoSourceView: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageView
      glyph={SourceGlyph}
      title={t('sources.emptyTitle')}
      message={t('sources.emptyMessage')}>
      <Button
        label={t('sources.add')}
        variant="primary"
        glyph={AddGlyph}
        onPress={() => navigation.navigate('SourceForm')}
      />
    </MessageView>
  );
};
