import OpenGlyph from 'lucide-static/icons/chevron-down.svg';
import CloseGlyph from 'lucide-static/icons/chevron-up.svg';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@components/Controls/Row';
import { Spinner } from '@components/Status/Spinner';
import { Icon } from '@components/Typography/Icon';
import type { Query } from '@hooks/useLibraryQuery';
import { defineStyles } from '@themes/metrics';
import { palette } from '@themes/palette';

const FIRST_LINES = 12;

export interface Line {
  label: string;
  hint?: string;
  value?: string;
}

interface Props {
  title: string;
  hint?: string;
  lines: Line[] | undefined;
  /** For lines that are read from the library: what to say when there are none, or it fails. */
  reading?: Omit<Query<unknown>, 'data'> & { empty: string };
}

/** A row that opens into a list. Each line takes focus, or a remote could not scroll to it. */
export const Disclosure: FC<Props> = ({ title, hint, lines, reading }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const [shown, setShown] = useState(0);
  const open = shown > 0;
  const listed: Line[] =
    lines?.length === 0 && reading ? [{ label: reading.empty }] : (lines ?? []);
  return (
    <>
      <Row
        label={title}
        hint={hint}
        aria-expanded={open}
        trailing={<Icon glyph={open ? CloseGlyph : OpenGlyph} tone="secondary" scale={0.85} />}
        onPress={() => setShown(open ? 0 : FIRST_LINES)}
      />
      {open && (
        <View role="list" aria-label={title} style={styles.list}>
          {listed.slice(0, shown).map((line, index) => (
            <Row key={index} role="listitem" preferred={index === FIRST_LINES} {...line} />
          ))}
          {listed.length > shown && (
            <Row label={t('privacy.showAll')} chevron onPress={() => setShown(Infinity)} />
          )}
          {reading?.failed ? (
            <Row label={t('common.readFailed')} value={t('common.retry')} onPress={reading.retry} />
          ) : (
            !lines && <Spinner />
          )}
        </View>
      )}
    </>
  );
};

const useStyles = defineStyles(() => ({
  list: { backgroundColor: palette.panel },
}));
