import { type ComponentRef, type ReactElement, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useText } from '@/hooks/useText';
import { IconButton } from './Button';
import { Input } from './Field';
import { Icon } from './Icon';
import { View } from './View';

interface Props {
  label: string;
  /** Setting it to '' empties the box. */
  query: string;
  onChange: (query: string) => void;
  testID?: string;
}

export function SearchBox({ label, query, onChange, testID }: Props): ReactElement {
  const { t } = useText();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  useEffect(() => {
    if (!query) input.current?.clear();
  }, [query]);
  return (
    <View className="flex-row items-center gap-2 rounded-[10px] bg-sunken pl-3 web:outline-2 web:-outline-offset-2 web:outline-accent web:focus-within:outline">
      <Icon name="search" size={20} tone="muted" />
      <Input
        ref={input}
        kind="bare"
        testID={testID}
        label={label}
        placeholder={label}
        initialText={query}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={onChange}
      />
      {query ? (
        <IconButton
          testID="search-clear"
          icon="close"
          tone="muted"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}
