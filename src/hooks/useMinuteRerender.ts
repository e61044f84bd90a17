import { useEffect, useReducer } from 'react';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Renders the component again every minute, so that a text such as "2 min ago" stays true. */
export function useMinuteRerender(): void {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, MILLISECONDS_PER_MINUTE);
    return () => clearInterval(timer);
  }, []);
}
