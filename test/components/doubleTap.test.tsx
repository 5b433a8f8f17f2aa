import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { DoubleTapBlocker } from '../../src/components/ui/overlay/DoubleTapBlocker';
import { Touchable } from '../../src/components/ui/Touchable';
import { RecentTapProvider } from '../../src/context/RecentTapContext';

function renderAndTap({ isRepeatable }: { isRepeatable: boolean }) {
  render(
    <RecentTapProvider>
      <Touchable isRepeatable={isRepeatable} onPress={jest.fn()} />
      <DoubleTapBlocker />
    </RecentTapProvider>,
  );
  fireEvent(screen.getByRole('button'), 'pressIn', { nativeEvent: { pageX: 200, pageY: 800 } });
  fireEvent.press(screen.getByRole('button'));
}

describe('Double tap', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('covers the position of the first tap', () => {
    renderAndTap({ isRepeatable: false });

    expect(screen.getByTestId('double-tap-blocker')).toHaveStyle({ left: 200, top: 800 });
  });

  it('uncovers the position after 350 ms', () => {
    renderAndTap({ isRepeatable: false });

    act(() => jest.advanceTimersByTime(350));

    expect(screen.queryByTestId('double-tap-blocker')).toBeNull();
  });

  it('does not cover a repeatable control', () => {
    renderAndTap({ isRepeatable: true });

    expect(screen.queryByTestId('double-tap-blocker')).toBeNull();
  });
});
