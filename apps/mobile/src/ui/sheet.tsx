import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/i18n';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Heading } from './text';
import { space, useColors, useIsWide } from './theme';

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A dialog, open while it is mounted: at the bottom of a phone, in the middle of a laptop. */
export function Sheet({ title, onClose, footer, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          alignItems: 'center',
          justifyContent: isWide ? 'center' : 'flex-end',
          backgroundColor: colors.scrim,
        }}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={{
            width: '100%',
            maxWidth: 560,
            maxHeight: '88%',
            paddingBottom: insets.bottom,
            borderTopWidth: 6,
            borderColor: colors.accent,
            backgroundColor: colors.ground,
          }}
        >
          <Row style={{ padding: space.sm, paddingLeft: space.lg }}>
            <Heading style={{ flex: 1 }}>{title}</Heading>
            <IconButton icon={X} label={t('close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled">
            <Column gap="lg" style={{ padding: space.lg, paddingTop: space.xs }}>
              {children}
            </Column>
          </ScrollView>
          {footer && (
            <Column gap="sm" style={{ padding: space.lg, paddingTop: space.sm }}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
