import { useEffect, useState } from 'react';

import { momentOf } from '../../src/calendar/moment';

function readTime() {
  const { clock } = window.phone.services;
  return { ...momentOf(clock), wallTime: clock.wallTime(clock.now()) };
}

export function usePhoneTime() {
  const [time, setTime] = useState(readTime);
  useEffect(() => {
    const tick = () => setTime(readTime());
    const timer = setInterval(tick, 5000);
    const unsubscribe = window.phone.state.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return time;
}
