import type { FC } from 'react';
import { Row, useRowHeight } from '@components/Controls/Row';
import { FocusGroup } from '@components/Focus/FocusGroup';
import { FixedList } from '@components/Lists/FixedList';
import { defineStyles } from '@themes/metrics';
import { palette } from '@themes/palette';
import type { CategoryProps } from './types';

export const CategoryColumn: FC<CategoryProps> = ({ options, selected, onSelect }) => {
  const styles = useStyles();
  return (
    <FocusGroup style={styles.column}>
      <FixedList
        count={options.length}
        rowHeight={useRowHeight()}
        renderRow={index => {
          const { label = '', value = null } = options[index] ?? {};
          return (
            <Row
              label={label}
              singleLine
              aria-selected={value === selected}
              entrance={value === selected}
              onPress={() => onSelect(value)}
              style={value === selected && styles.selected}
            />
          );
        }}
      />
    </FocusGroup>
  );
};

const useStyles = defineStyles(() => ({
  column: { flex: 1 },
  selected: { backgroundColor: palette.hairline },
}));
