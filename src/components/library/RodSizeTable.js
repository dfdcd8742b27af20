import { View } from 'react-native';

import { ROD_SIZES } from '../../content/rodSizes';
import { createStylesHook } from '../../context/AppearanceContext';
import { formatSoakRange } from '../../domain/descriptions/quantities';
import { formatExpectedLength, formatLength } from '../../domain/length';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles/metrics';
import { buildTableRow } from '../../styles/sharedStyles';
import { Text } from '../ui/Text';
import { ValueList } from '../ui/ValueList';

function listColumns({ soakHourRangeBySizeId }, units) {
  const columns = [
    { title: 'Butt', flex: 4, formatCell: (size) => formatLength(size.buttDiameterMm, units) },
    {
      title: 'Usable',
      flex: 5,
      formatCell: (size) => formatExpectedLength(size.usableLengthMm, units),
    },
  ];
  if (!soakHourRangeBySizeId) return columns;

  const formatSoak = ({ id }) => formatSoakRange(soakHourRangeBySizeId[id]);
  return [...columns, { title: 'Soak', flex: 6, formatCell: formatSoak }];
}

export function RodSizeTable({ material, units }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const columns = listColumns(material, units);
  const describeSize = (size) =>
    columns.map(({ title, formatCell }) => `${title} ${formatCell(size)}`).join('. ');

  if (isLargeText) {
    return ROD_SIZES.map((size) => (
      <View key={size.id}>
        <Text preset="heading" role="heading">
          {size.label}
        </Text>
        <ValueList
          items={columns.map(({ title, formatCell }) => ({
            label: title,
            value: formatCell(size),
          }))}
        />
      </View>
    ));
  }
  return (
    <View>
      <View aria-hidden style={styles.row}>
        <Text preset="caption" color="textSecondary" style={styles.lengthCell}>
          Rod
        </Text>
        {columns.map(({ title, flex }) => (
          <Text key={title} preset="caption" color="textSecondary" style={[styles.cell, { flex }]}>
            {title}
          </Text>
        ))}
      </View>
      {ROD_SIZES.map((size) => (
        <View
          key={size.id}
          accessible
          role="group"
          aria-label={`${size.label}. ${describeSize(size)}`}
          style={[styles.row, styles.bodyRow]}
        >
          <Text preset="bodyStrong" style={styles.lengthCell}>
            {size.label}
          </Text>
          {columns.map(({ title, flex, formatCell }) => (
            <Text key={title} style={[styles.cell, { flex }]}>
              {formatCell(size)}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', paddingBottom: spacing.sm },
  bodyRow: buildTableRow(colors),
  lengthCell: { flex: 2 },
  cell: { textAlign: 'right' },
}));
