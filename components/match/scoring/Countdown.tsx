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
    if (left <= 0) return;
    const timer = setTimeout(() => setLeft(Math.min(left - 1, endsAt - Date.now())), left % 1000 || 1000);
    return () => clearTimeout(timer);
  }, [endsAt, left]);

  const seconds = Math.max(0, Math.ceil(left / 1000));
  return (
    <Text
      testID="countdown"
      role="timer"
      kind={kind}
      tone={seconds > LAST_CALL ? 'ink' : 'danger'}
      tight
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
