import { type ReactElement, useState } from 'react';
import { CardRow } from '@/components/layout/Card';
import { CardList } from '@/components/layout/CardList';
import { PlayerPicker } from '@/components/player/PlayerPicker';
import { useNameOf } from '@/components/shared/names';
import { joined, matchTitle, versus } from '@/components/shared/wording';
import { Button, IconButton } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { MenuItem } from '@/components/ui/MenuItem';
import { Sheet } from '@/components/ui/Sheet';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import {
  type MatchFilter,
  NO_FILTER,
  opponentsOf,
  partnersOf,
  presetPeriod,
  PRESETS,
  spanOf,
} from '@/services/analysis/filter';
import type { Match, Player } from '@/services/rules/model';
import { PeriodChips } from './PeriodChips';
import { PeriodFields } from './PeriodFields';

interface Props {
  playerId: string;
  /** The player's matches, newest first. */
  matches: readonly Match[];
  players: readonly Player[];
  today: string;
  filter: MatchFilter;
  onChange: (change: Partial<MatchFilter>) => void;
  onDismiss: () => void;
}

interface OneOfProps {
  label: string;
  icon: IconName;
  chosen: string | null | undefined;
  testID: string;
  onChoose: () => void;
  onClear: () => void;
}

function OneOf({ label, icon, chosen, testID, onChoose, onClear }: OneOfProps): ReactElement {
  const { t } = useText();
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <MenuItem
          testID={testID}
          icon={icon}
          label={label}
          hint={chosen || t('filter.any')}
          trailing={!chosen && <Icon name="chevron-right" />}
          onPress={onChoose}
        />
      </View>
      {chosen ? (
        <IconButton
          testID={`${testID}-clear`}
          icon="close"
          label={t('filter.clearOne', { label })}
          onPress={onClear}
        />
      ) : null}
    </View>
  );
}

export function FilterSheet({
  playerId,
  matches,
  players,
  today,
  filter,
  onChange,
  onDismiss,
}: Props): ReactElement {
  const { t, day } = useText();
  const nameOf = useNameOf();
  const [choosing, setChoosing] = useState<'opponent' | 'partner' | 'match' | null>(null);
  const back = (): void => setChoosing(null);
  // A pick shows its figures at once, which the sheet would cover.
  const choose = (change: Partial<MatchFilter>): void => {
    onChange(change);
    onDismiss();
  };

  if (choosing === 'opponent' || choosing === 'partner') {
    const metIn = choosing === 'opponent' ? opponentsOf : partnersOf;
    const key = `${choosing}Id`;
    const met = new Set(matches.flatMap((match) => metIn(match, playerId)));
    return (
      <PlayerPicker
        title={t(`filter.${choosing}`)}
        players={players.filter(({ id }) => met.has(id))}
        onPick={(id) => choose({ [key]: id, matchId: null })}
        onDismiss={back}
      />
    );
  }
  if (choosing === 'match') {
    return (
      <Sheet kind="list" title={t('filter.match')} onDismiss={back}>
        <CardList
          inset
          data={matches}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <CardRow
              testID={`pick-${item.id}`}
              title={versus(t, item, nameOf)}
              onPress={() => choose({ ...NO_FILTER, matchId: item.id })}
              subtitle={joined(day(item.date), item.title)}
            />
          )}
        />
      </Sheet>
    );
  }

  const match = matches.find(({ id }) => id === filter.matchId);
  const preset = PRESETS.find((each) => {
    const { from, to } = presetPeriod(each, today);
    return from === filter.from && to === filter.to;
  });
  const personField = (role: 'opponent' | 'partner'): ReactElement => {
    const key = `${role}Id` as const;
    const id = filter[key];
    return (
      <OneOf
        testID={`filter-${role}`}
        icon={role === 'partner' ? 'group' : 'person'}
        label={t(`filter.${role}`)}
        chosen={id && nameOf(id)}
        onChoose={() => setChoosing(role)}
        onClear={() => onChange({ [key]: null })}
      />
    );
  };
  return (
    <Sheet title={t('filter.title')} onDismiss={onDismiss}>
      <PeriodChips value={preset} onChange={(value) => onChange(presetPeriod(value, today))} />
      <PeriodFields testID="period" period={filter} span={spanOf(matches, today)} onChange={onChange} />
      {personField('opponent')}
      {matches.some(({ format }) => format === 'doubles') && personField('partner')}
      <OneOf
        testID="filter-match"
        icon="scoreboard"
        label={t('filter.match')}
        chosen={match && matchTitle(t, match, nameOf)}
        onChoose={() => setChoosing('match')}
        onClear={() => onChange({ matchId: null })}
      />
      <View className="flex-row gap-2 pt-1">
        <Button
          testID="filter-reset"
          look="link"
          label={t('filter.reset')}
          className="flex-1"
          onPress={() => onChange(NO_FILTER)}
        />
        <Button testID="filter-done" label={t('common.done')} className="flex-1" onPress={onDismiss} />
      </View>
    </Sheet>
  );
}
