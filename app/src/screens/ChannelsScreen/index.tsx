import { useNavigation } from '@react-navigation/native';
import GuideGlyph from 'lucide-static/icons/calendar-range.svg';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ChannelList } from '@components/Channels/ChannelList';
import { Button } from '@components/Controls/Button';
import { SourceGate } from '@components/Sources/SourceGate';
import { useOpenItem } from '@hooks/useOpenItem';
import { useShelfChoice } from '@hooks/useShelfChoice';
import { ShelfLayout } from '@layouts/ShelfLayout';
import { isTv } from '@services/device';
import { TvChannels } from './TvChannels';

interface Props {
  kind: 'live' | 'radio';
  title: string;
}

const Channels: FC<Props & { sourceId: string }> = ({ sourceId, kind, title }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpenItem();
  const choice = useShelfChoice(sourceId, kind);
  const { shelf } = choice;
  const guideButton = kind === 'live' && (
    <Button
      label={t('browse.guide.title')}
      variant="plain"
      glyph={GuideGlyph}
      onPress={() => navigation.navigate('Guide', shelf)}
    />
  );
  return (
    <ShelfLayout title={title} choice={choice} actions={guideButton}>
      {isTv ? (
        <TvChannels shelf={shelf} />
      ) : (
        <ChannelList shelf={shelf} onSelect={channel => open(channel, shelf)} />
      )}
    </ShelfLayout>
  );
};

const ChannelsScreen: FC<Props> = props => (
  <SourceGate title={props.title}>
    {sourceId => <Channels sourceId={sourceId} {...props} />}
  </SourceGate>
);

export const LiveScreen: FC = () => (
  <ChannelsScreen kind="live" title={useTranslation().t('common.menu.Live')} />
);

export const RadioScreen: FC = () => (
  <ChannelsScreen kind="radio" title={useTranslation().t('common.menu.Radio')} />
);
