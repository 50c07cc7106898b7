import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing } from '../theme';
import { useLatestCallback } from '../utils/useLatestCallback';
import { IconButton } from './IconButton';
import { useBottomMargin } from './Screen';
import { MAX_PINNED_FONT_SCALE, Text } from './Text';

/**
 * A bottom sheet, open while it is mounted. `footer` stays in view while `children` scroll.
 * With `isBusy` it cannot be dismissed, so that the failure of its write is not lost.
 */
export function Sheet({ title, isBusy = false, onClose, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top + spacing.xxl;
  const paddingBottom = useBottomMargin() + spacing.sm;
  const navigation = useContext(NavigationContext);
  const closeIfIdle = useLatestCallback(() => {
    if (!isBusy) onClose();
  });

  // A Modal stays above every screen, including one that a tapped notification opens.
  useEffect(() => navigation?.addListener('blur', closeIfIdle), [navigation, closeIfIdle]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={closeIfIdle}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <Pressable aria-hidden accessible={false} onPress={closeIfIdle} style={styles.backdrop} />
        <View aria-modal onAccessibilityEscape={closeIfIdle} style={[styles.sheet, { marginTop }]}>
          <View style={styles.header}>
            <Text
              role="heading"
              variant="title"
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton
              variant="plain"
              icon="close"
              label={t('common.close')}
              isDisabled={isBusy}
              onPress={closeIfIdle}
            />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: footer ? spacing.md : paddingBottom },
            ]}
          >
            {children}
          </ScrollView>
          {footer && (
            <View style={[styles.content, styles.footer, { paddingBottom }]}>{footer}</View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  backdrop: StyleSheet.absoluteFill,
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: palette.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: palette.divider },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
}));
