import { type ReactElement, useEffect, useState } from 'react';
import { Text, type TextKind } from '@/components/ui/Text';

interface Props {
  /** Milliseconds since 1970. */
  endsAt: number;
  kind?: TextKind;
}

// The umpire calls the players back with this many seconds to go.
const LAST_CALL = 20;

function Clock({ endsAt, kind = 'row' }: Props): ReactElement {
  const [left, setLeft] = useState(() => endsAt - Date.now());
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tick(): void {
      const remaining = endsAt - Date.now();
      setLeft(remaining);
      if (remaining > 0) timer = setTimeout(tick, remaining % 1000 || 1000);
    }
    timer = setTimeout(tick, Math.max(0, endsAt - Date.now()) % 1000);
    return () => clearTimeout(timer);
  }, [endsAt]);

  const seconds = Math.max(0, Math.ceil(left / 1000));
  return (
    <Text
      testID="countdown"
      role="timer"
      kind={kind}
      tone={seconds > LAST_CALL ? 'ink' : 'danger'}
      maxFontSizeMultiplier={1}
      whole
    >
      {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
    </Text>
  );
}

/** The time left of a pause. It stops at 0:00. */
export function Countdown(props: Props): ReactElement {
  return <Clock key={props.endsAt} {...props} />;
}
