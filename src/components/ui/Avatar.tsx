import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius } from '../../theme/tokens';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  isOnGradient?: boolean;
}

export function Avatar({ name, isOnGradient = false }: AvatarProps): ReactElement {
  const styles = useStyles();
  const initial = /[\p{L}\p{N}]/u.exec(name)?.[0].toUpperCase() ?? '#';
  return (
    <View aria-hidden style={[styles.avatar, isOnGradient && styles.onGradient]}>
      <AppText
        allowFontScaling={false}
        variant={isOnGradient ? 'title' : 'bodyStrong'}
        color={isOnGradient ? 'gradientEnd' : 'onPrimaryTint'}
      >
        {initial}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primaryTint,
  },
  onGradient: { width: 60, height: 60, backgroundColor: colors.onGradient },
}));
