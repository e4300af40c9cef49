import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { type Glyph, Icon } from './icon';
import { Column } from './layout';
import { Heading, Text } from './text';
import { space, useColors } from './theme';

export function EmptyState({
  icon,
  title,
  message,
  children,
}: {
  icon: Glyph;
  title: string;
  message?: string;
  children?: ReactNode;
}) {
  const colors = useColors();
  return (
    <Column style={{ alignItems: 'center', paddingVertical: space.xxl, paddingHorizontal: space.lg }}>
      <View style={{ padding: space.lg, borderRadius: 48, borderWidth: 6, borderColor: colors.accent }}>
        <Icon glyph={icon} color="accent" size={32} />
      </View>
      <Heading centered>{title}</Heading>
      {message && (
        <Text color="muted" centered>
          {message}
        </Text>
      )}
      {children}
    </Column>
  );
}

export function Loading() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator size="large" aria-label={t('loading')} color={colors.accent} style={{ padding: space.xxl }} />
  );
}
