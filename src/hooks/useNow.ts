import { useFocusEffect } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { isSameMinute } from 'date-fns/isSameMinute';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the current time, renewed every minute for as long as the screen is visible. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());

  useFocusEffect(
    useCallback(() => {
      function updateNow(): void {
        const nextNow = new Date();
        setNow((previousNow) => (isSameMinute(previousNow, nextNow) ? previousNow : nextNow));
      }

      updateNow();
      const timer = setInterval(updateNow, millisecondsInMinute);
      const subscription = AppState.addEventListener('change', updateNow);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    }, []),
  );

  return now;
}
