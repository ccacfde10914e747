import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/content/Icon';

import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends TappableProps {
  icon: IconName;
  color?: string;
}

export function IconButton({ icon, color, style, ...rest }: IconButtonProps) {
  return (
    <Tappable style={[styles.button, style]} {...rest}>
      <Icon name={icon} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
