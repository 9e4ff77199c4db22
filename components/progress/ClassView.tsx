import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Later } from '@/components/layout/Later';
import { ListBody } from '@/components/layout/ListBody';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TextRoom } from '@/components/layout/TextRoom';
import { ClassChips } from '@/components/players/ClassChips';
import { ChipChoice } from '@/components/shared/ChipChoice';
import { ScorerChips } from '@/components/shared/ScorerChips';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hint, Text } from '@/components/ui/Text';
import { useClassSessions } from '@/hooks/useClassSessions';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useSetting } from '@/hooks/useSetting';
import { useWords } from '@/hooks/useWords';
import { classOverview, SORT_ORDERS } from '@/rules/class-overview';
import { metricOf } from '@/rules/comparison';
import { groupsOf } from '@/rules/progress';
import { SCORERS } from '@/rules/scorers';

import { GroupChips } from './GroupChips';
import { PupilSummary } from './PupilSummary';
import type { Selection } from './selection';
import { ThresholdsForm } from './ThresholdsForm';
import { UnitPlacement } from './UnitPlacement';

export const ClassView = memo(function ClassView({
  wantedClass,
  onClassChange,
  wantedScorer,
  wantedGroup,
  wantedOrder,
  onShow,
}: Selection & { wantedOrder?: string }): ReactElement {
  const { t, say } = useWords();
  const { wide } = useScreenShape();
  const { classes, hasClassless, className, pupils, sessions } = useClassSessions(wantedClass);
  const [thresholds] = useSetting('thresholds');
  const [editingLevels, setEditingLevels] = useState(false);

  const scorer = wantedScorer ?? sessions.at(-1)?.scorerType ?? SCORERS[0];
  const ofScorer = sessions.filter(({ scorerType }) => scorerType === scorer);
  const groups = groupsOf(ofScorer);
  const group = groups.find(({ key }) => key === wantedGroup) ?? groups[0];
  const order = SORT_ORDERS.find((known) => known === wantedOrder) ?? 'name';
  const overviews = classOverview(pupils, group, order);
  const scored = overviews.filter((overview) => overview.sessions.length > 0).length;
  const leftOut = ofScorer.length - (group?.sessions.length ?? 0);
  const openPupil = (playerId: string): void =>
    onShow({ view: 'pupil', playerId, scorer, group: group?.key });
  const placement = group && (
    <Later>
      <UnitPlacement group={group} />
    </Later>
  );

  const header = (
    <View className="gap-2 pb-2">
      <ClassChips
        classes={classes}
        chosen={className}
        onChoose={onClassChange}
        otherwise={hasClassless ? t('players.noClass') : undefined}
      />
      <ScorerChips
        options={SCORERS}
        chosen={scorer}
        onChoose={(chosen) => onShow({ scorer: chosen, group: undefined })}
      />
      <Card className="gap-1" testID="class-summary">
        <View className="flex-row flex-wrap items-center justify-end gap-2">
          <TextRoom atLeast={144}>
            <Text variant="strong">{group ? say.format(group) : t('classView.noSessions')}</Text>
            <Hint>{t('classView.scored', { scored, count: pupils.length })}</Hint>
          </TextRoom>
          <Button
            label={t('mastery.button')}
            onPress={() => setEditingLevels(true)}
            testID="edit-levels"
          />
        </View>
        {leftOut > 0 && <Hint>{t('classView.leftOut', { count: leftOut })}</Hint>}
        {group && (
          <GroupChips groups={groups} chosen={group} onChoose={(key) => onShow({ group: key })} />
        )}
      </Card>
      <ChipChoice
        fill
        label={t('classView.sortBy')}
        options={SORT_ORDERS}
        chosen={order}
        nameOf={(option) => t(`classView.order.${option}`)}
        onChoose={(chosen) => onShow({ order: chosen })}
      />
    </View>
  );

  return (
    <View className="w-full max-w-page flex-1 flex-row self-center">
      <View className="flex-[4]">
        <ListBody
          data={overviews}
          keyExtractor={({ player }) => player.id}
          initialNumToRender={4}
          ListHeaderComponent={header}
          ListFooterComponent={wide ? undefined : placement}
          renderItem={({ item }) => (
            <PupilSummary
              overview={item}
              scorer={scorer}
              metric={group ? metricOf(group) : 'score'}
              thresholds={thresholds[scorer]}
              onOpen={openPupil}
            />
          )}
        />
      </View>
      {wide && placement && (
        <View className="flex-[3]">
          <ScrollBody>{placement}</ScrollBody>
        </View>
      )}
      {editingLevels && <ThresholdsForm scorer={scorer} onClose={() => setEditingLevels(false)} />}
    </View>
  );
});
