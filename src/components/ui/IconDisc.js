import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { tones } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import { Icon } from './Icon';

export function IconDisc({ icon, tone = 'primary', size = 56 }) {
  const { colors } = useAppearance();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
