import { ActivityIndicator } from 'react-native';

import { createThemedStyles, radii, sizes, usePalette } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  outlined: 'link',
  selected: 'accent',
  plain: 'secondaryText',
  primary: 'onAction',
  disabled: 'onDisabled',
};

/** `label` is the control's name for screen readers. */
export function IconButton({ label, icon, variant = 'outlined', isBusy, isDisabled, ...props }) {
  const styles = useStyles();
  const palette = usePalette();
  const color = ICON_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
      {...props}
    >
      {isBusy ? <ActivityIndicator color={palette[color]} /> : <Icon name={icon} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outlined: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.divider },
  selected: { backgroundColor: palette.accentTint, borderWidth: 1, borderColor: palette.action },
  primary: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.lg,
    backgroundColor: palette.action,
  },
  disabled: { backgroundColor: palette.disabled },
}));
