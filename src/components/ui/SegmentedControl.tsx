import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  /** For a control inside a row. Yoga, unlike CSS, widens it to the whole row if its segments grow. */
  isCompact?: boolean;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  isCompact = false,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: spacing.sm, bottom: spacing.sm }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isCompact && styles.stretched, isSelected && styles.selected]}
          >
            <AppText
              variant="secondaryStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    // At a large font size a second line is better than broken words.
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radius.control,
    backgroundColor: colors.neutralTint,
  },
  segment: {
    minHeight: 36,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: spacing.xxs,
    borderRadius: radius.control - TRACK_PADDING,
  },
  // The small padding leaves room for labels that would otherwise break inside a word.
  stretched: { flexGrow: 1, paddingHorizontal: spacing.xs },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.card },
}));
