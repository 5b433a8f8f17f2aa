import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

interface UserBubbleProps {
  text: string;
}

export function UserBubble({ text }: UserBubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <AppText selectable color="onPrimary">
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '84%',
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderBottomRightRadius: radius.small,
    backgroundColor: colors.primary,
  },
}));
