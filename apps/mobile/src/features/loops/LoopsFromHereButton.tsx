import type { Coordinate } from '@streetglow/core/geometry';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { spacing } from '../../ui/tokens.ts';
import { openLoops } from './open-loops.ts';

export function LoopsFromHereButton({ start }: { start: Coordinate }): ReactNode {
  return (
    <Button label="Loops from here" icon={Route} size="medium" onPress={() => openLoops(start)} style={styles.button} />
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.md } });
