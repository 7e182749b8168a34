import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../ui/IconButton.tsx';
import { colors } from '../../../ui/tokens.ts';

type HighlightTracesButtonProps = { isHighlighted: boolean; onChange: (isHighlighted: boolean) => void };

export function HighlightTracesButton({ isHighlighted, onChange }: HighlightTracesButtonProps): ReactNode {
  return (
    <IconButton
      icon={Footprints}
      label={isHighlighted ? 'Stop highlighting my activities' : 'Highlight my activities'}
      color={isHighlighted ? 'background' : 'ownTrace'}
      onPress={() => onChange(!isHighlighted)}
      style={isHighlighted && styles.highlighted}
    />
  );
}

const styles = StyleSheet.create({ highlighted: { backgroundColor: colors.ownTrace } });
