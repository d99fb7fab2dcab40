import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/** The time to the second, for countdowns. It rests while its screen is out of view. */
export function useSecondClock() {
  const [now, setNow] = useState(Date.now);
  const focused = useIsFocused();
  useEffect(() => {
    const timer = focused
      ? setInterval(() => setNow(Date.now()), 1000)
      : undefined;
    return () => clearInterval(timer);
  }, [focused]);
  return now;
}
