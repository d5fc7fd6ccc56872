import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { Navigation } from '@/app/routes';
import { Screen } from '@/components/layout/Screen';
import { BackButton } from '@/components/layout/TitleBar';
import { RecentRallies } from '@/components/match/scoring/RecentRallies';
import { Scoreboard } from '@/components/match/scoring/Scoreboard';
import { ScoringBar } from '@/components/match/scoring/ScoringBar';
import { IconButton } from '@/components/ui/Button';
import { View } from '@/components/ui/View';
import { useText } from '@/hooks/useText';
import type { Side } from '@/services/rules/model';
import { pauseIn } from '@/services/rules/pauses';
import { presentState, unfinishedGames } from '@/services/rules/progress';
import { EntryCover, EntrySheet } from './EntryViews';
import { AfterScore, useLiveGame } from './live-game';
import { LiveCourt } from './LiveCourt';
import { LiveStatus, StatusLink } from './LiveStatus';
import type { RallyEntry } from './useRallyEntry';
import { useScoringLayout } from './useScoringLayout';
import { useUndoRedo } from './useUndoRedo';

interface Props {
  entry: RallyEntry;
  nearSide: Side;
  menu: ReactNode;
  /** Left out while the game-end dialog has the way to the menu. */
  onMenu?: () => void;
}

const COLUMN_WIDTH = 176;
// The status and the three rows of keys, in the column beside the court.
const COLUMN_TAKEN = 204;
const RALLY_HEIGHT = 44;
const RALLY_WIDTH = 126;
const MOST_RALLIES = 6;

function LiveScores({ width, leftSide }: { width: number; leftSide: Side }): ReactElement {
  const { record, played } = useLiveGame();
  return <Scoreboard record={record} state={presentState(played)} width={width} leftSide={leftSide} />;
}

function LiveRallies({
  width,
  count,
  sharesRoom,
}: {
  width: number;
  count: number;
  sharesRoom?: boolean;
}): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const { record, played } = useLiveGame();
  const { matchId, id: gameId } = played.game;
  const open = (rallyId: string): void => navigation.navigate('RallyEdit', { matchId, gameId, rallyId });
  const hasLink = sharesRoom && (pauseIn(record, played) || unfinishedGames(record).length > 1);
  const shown = hasLink ? count - 1 : count;
  return shown > 0 ? (
    <RecentRallies
      lineup={record.match}
      rallies={played.rallies.slice(0, played.countedRallies)}
      count={shown}
      width={width}
      onOpen={open}
    />
  ) : null;
}

function LiveKeys({ entry, beside }: { entry: RallyEntry; beside: boolean }): ReactElement {
  const { record, played } = useLiveGame();
  const { canUndo, canRedo, undo, redo } = useUndoRedo(record, played);
  return (
    <ScoringBar
      beside={beside}
      canUndo={canUndo}
      canRedo={canRedo}
      onUndo={undo}
      onRedo={redo}
      onNet={entry.beginNet}
      onPoint={entry.savePoint}
    />
  );
}

/** Where each part stands, upright and in landscape. A rally does not redraw this. */
export function ScoringPage({ entry, nearSide, menu, onMenu }: Props): ReactElement {
  const { t } = useText();
  const navigation = useNavigation();
  const { width, height, isWide, sideways } = useScoringLayout();
  const inRow = Math.min(MOST_RALLIES, Math.floor((width - 12) / RALLY_WIDTH));

  const back = <BackButton onPress={navigation.goBack} />;
  const menuButton = onMenu ? (
    <IconButton testID="menu" icon="more-vert" label={t('common.menu')} onPress={onMenu} />
  ) : (
    <View className="w-11" />
  );
  const status = <LiveStatus entry={entry} nearSide={nearSide} />;
  const scores = (
    <LiveScores width={width - (isWide ? COLUMN_WIDTH + 96 : 16)} leftSide={sideways ? nearSide : 'A'} />
  );
  const court = (
    <AfterScore>
      <LiveCourt entry={entry} nearSide={nearSide} sideways={sideways} />
    </AfterScore>
  );
  const keys = <LiveKeys entry={entry} beside={isWide} />;
  return (
    <>
      <EntryCover entry={entry}>
        {isWide ? (
          <Screen header={null} sheet={menu}>
            <View className="flex-1 flex-row">
              <View className="flex-1">
                <View className="flex-row items-start border-b border-line bg-surface pt-1">
                  {back}
                  <View className="flex-1">{scores}</View>
                  {menuButton}
                </View>
                {court}
              </View>
              <View className="border-l border-line p-1" style={{ width: COLUMN_WIDTH + 9 }}>
                <View className="h-12 flex-row">{status}</View>
                <View className="flex-1 pt-1">
                  <StatusLink />
                  <LiveRallies
                    sharesRoom
                    width={COLUMN_WIDTH}
                    count={Math.min(MOST_RALLIES, Math.floor((height - COLUMN_TAKEN) / RALLY_HEIGHT))}
                  />
                </View>
                {keys}
              </View>
            </View>
          </Screen>
        ) : (
          <Screen
            sheet={menu}
            header={
              <>
                <View className="h-12 flex-row items-center gap-0.5">
                  {back}
                  {status}
                  <StatusLink />
                  {menuButton}
                </View>
                <View className="px-2">{scores}</View>
              </>
            }
          >
            <View className="h-11 flex-row items-center gap-1 px-2">
              <AfterScore>
                <LiveRallies width={(width - 12) / inRow - 4} count={inRow} />
              </AfterScore>
            </View>
            {court}
            {keys}
          </Screen>
        )}
      </EntryCover>
      <EntrySheet entry={entry} sideways={sideways} />
    </>
  );
}
