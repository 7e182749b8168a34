import type { ActivityType } from '@streetglow/core/activity';
import { METERS_PER_DISTANCE_UNIT } from '@streetglow/core/units';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnitSystem } from '../../data/account.ts';
import { ChipGroup } from '../../ui/ChipGroup.tsx';
import { Header } from '../../ui/Header.tsx';
import { mapColors } from '../../ui/tokens.ts';
import { ACTIVITY_TYPE_OPTIONS } from '../activities/activity-labels.ts';
import { useSelectedActivityType } from '../recording/selected-activity-type.ts';
import { DistanceControl } from './DistanceControl.tsx';
import { LocationMessage } from './LocationMessage.tsx';
import { getDistanceChoices } from './loop-distances.ts';
import { useLoops, type DecodedLoop } from './loop-queries.ts';
import { LoopResults } from './LoopResults.tsx';
import { LoopsMap } from './LoopsMap.tsx';
import { LoopsPanel } from './LoopsPanel.tsx';
import { useLoopStart } from './use-loop-start.ts';

export function LoopsScreen(): ReactNode {
  const unitSystem = useUnitSystem();
  const start = useLoopStart();
  const [type, setType] = useState(useSelectedActivityType());
  const [distanceByType, setDistanceByType] = useState<Partial<Record<ActivityType, number>>>({});
  const [pressedLoop, setPressedLoop] = useState<DecodedLoop>();

  const distance = distanceByType[type] ?? getDistanceChoices(type, unitSystem).defaultDistance;
  const distanceMeters = Math.round(distance * METERS_PER_DISTANCE_UNIT[unitSystem]);
  const query = useLoops(start.point && { start: start.point, type, distanceMeters });
  const loops = query.data?.loops ?? [];
  const selectedLoop = loops.find((loop) => loop === pressedLoop) ?? loops[0];

  return (
    <View style={styles.screen}>
      <Header
        isFloating
        trailing={<ChipGroup label="Loop type" options={ACTIVITY_TYPE_OPTIONS} value={type} onChange={setType} />}
      />
      <LoopsMap type={type} start={start} line={selectedLoop?.line} />
      <LoopsPanel>
        <DistanceControl
          type={type}
          distance={distance}
          onChange={(value) => setDistanceByType({ ...distanceByType, [type]: value })}
        />
        {start.point ? (
          <LoopResults query={query} type={type} selectedLoop={selectedLoop} onSelect={setPressedLoop} />
        ) : (
          <LocationMessage issue={start.locationIssue} onRetry={start.startAtUserPosition} />
        )}
      </LoopsPanel>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: mapColors.land } });
