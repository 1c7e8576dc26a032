import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  ChipGroup,
  createThemedStyles,
  Field,
  Sheet,
  Text,
  Touchable,
} from '../../../design-system';
import { useOpenPdf } from '../../pdf/hooks/useOpenPdf';
import { getLabelsPdf, LABELS_PER_SHEET, listLabelBatches } from '../labelSources';

const POSITIONS = Array.from({ length: LABELS_PER_SHEET }, (_, index) => index + 1);

/** A picture of the first sheet, with the labels that will be printed tinted. */
function StartPositionPicker({ value, labelCount, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Start at" style={styles.page}>
      {POSITIONS.map((position) => {
        const isStart = position === value;
        const isPrinted = position >= value && position < value + labelCount;
        return (
          <View key={position} style={styles.cell}>
            <Touchable
              role="radio"
              aria-label={`Label ${position}`}
              aria-checked={isStart}
              style={[styles.label, isPrinted && styles.printed, isStart && styles.start]}
              onPress={() => onChange(position)}
            >
              <Text variant="label" color={isStart ? 'onFill' : 'textSecondary'} tabular>
                {position}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

/** `selection` holds the query params that select `labelCount` bins. */
export function PrintLabelsSheet({ selection, labelCount, isOpen, onClose }) {
  const openPdf = useOpenPdf();
  const [startPosition, setStartPosition] = useState(1);
  const [offset, setOffset] = useState(0);
  const batchOptions = listLabelBatches(labelCount).map((batch) => ({
    value: batch.offset,
    label: `${batch.offset + 1}–${batch.offset + batch.labelCount}`,
  }));

  function openLabels() {
    onClose();
    openPdf(getLabelsPdf({ ...selection, offset, startPosition }));
  }

  return (
    <Sheet
      title={labelCount === 1 ? 'Print 1 label' : `Print ${labelCount} labels`}
      subtitle="4 × 2 in labels, such as Avery 5163"
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label="Create PDF" icon={Printer} onPress={openLabels} />}
    >
      {batchOptions.length > 1 && (
        <Field label="Labels in this PDF">
          <ChipGroup label="Labels" options={batchOptions} value={offset} onChange={setOffset} />
        </Field>
      )}
      <Field label="Start at" hint="Tap the first unused label. Print at 100% size.">
        <StartPositionPicker
          value={startPosition}
          labelCount={labelCount - offset}
          onChange={setStartPosition}
        />
      </Field>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  page: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  cell: { width: '50%', padding: 3 },
  label: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  printed: { backgroundColor: colors.primaryTint },
  start: { backgroundColor: colors.primaryFill, borderColor: colors.primaryFill },
}));
