import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import type { ToastMessage } from '@/components/ui/Toast';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';

interface Props {
  index: number;
  /** Up to two lines. */
  notice: string;
  /** The notice is of a pause or a turned court, not of a game point. */
  isMarked: boolean;
  toast: ToastMessage | null;
}

const LONG_NOTICE = 13;

/**
 * The game's number and what is going on in it. A toast takes the number's place, and so covers nothing.
 * It fits in 48 points at any text size, so the court never moves.
 */
export function GameStatus({ index, notice, isMarked, toast }: Props): ReactElement {
  const { t } = useText();
  const ground = toast ? (toast.isError ? 'bg-danger' : 'bg-ink') : isMarked ? 'bg-notice' : 'bg-transparent';
  const isCrowded = notice.length > LONG_NOTICE || toast?.isError;
  return (
    <View aria-live="polite" className={`min-h-10 flex-1 justify-center rounded-lg px-2 ${ground}`}>
      <Text
        testID={toast ? 'toast' : 'game-number'}
        role={toast ? undefined : 'heading'}
        kind={isCrowded ? 'tag' : notice || (toast && toast.text.length > 8) ? 'label' : 'section'}
        tone={toast ? 'onSolid' : 'ink'}
        maxFontSizeMultiplier={1}
      >
        {toast?.text ?? t('match.game', { index })}
      </Text>
      {notice && !toast?.isError ? (
        <Text
          testID="notice"
          role="alert"
          kind={isCrowded ? 'tag' : 'label'}
          tone={toast ? 'onSolid' : isMarked ? 'ink' : 'danger'}
          maxFontSizeMultiplier={1}
          whole
          numberOfLines={2}
        >
          {notice}
        </Text>
      ) : null}
    </View>
  );
}
