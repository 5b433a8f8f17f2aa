import { render, screen, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { makeMutable } from 'react-native-reanimated';

import { Toast } from '../../src/components/ui/overlay/Toast';
import { createI18n } from '../../src/i18n/i18n';

it('lifts a toast by the part of the keyboard that is taller than the tab bar', async () => {
  jest
    .mocked(useReanimatedKeyboardAnimation)
    .mockReturnValue({ height: makeMutable(-300), progress: makeMutable(1) });

  render(
    <I18nextProvider i18n={createI18n('en')}>
      <Toast position="bottom" toast={{ message: 'Saved', isError: false }} />
    </I18nextProvider>,
  );

  await waitFor(() =>
    expect(screen.root).toHaveAnimatedStyle({ transform: [{ translateY: -242 }] }),
  );
});
