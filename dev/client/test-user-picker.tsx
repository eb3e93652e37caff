import { defineTranslations } from '@libreta/mobile/src/i18n/i18n';
import type { IdentityProvider } from '@libreta/mobile/src/state/services';
import { Chip } from '@libreta/mobile/src/ui/basics/buttons';
import { Column, Row } from '@libreta/mobile/src/ui/basics/stack';
import { Text } from '@libreta/mobile/src/ui/basics/text';
import { defineStyles, useColors } from '@libreta/mobile/src/ui/theme/theme';
import { MIN_TARGET_SIZE, RADII, SPACING, TEXT_VARIANTS } from '@libreta/mobile/src/ui/theme/tokens';
import { useEffect, useState, type ReactNode } from 'react';
import { TextInput } from 'react-native';

const TEST_USER_NAMES = ['Demo', 'Ana', 'Bruno'];

const { useTranslate } = defineTranslations('development', {
  en: { title: 'Development: the button signs in as', defaultUser: 'Default', otherName: 'Test user name' },
  es: {
    title: 'Desarrollo: el botón ingresa como',
    defaultUser: 'Por defecto',
    otherName: 'Nombre del usuario de prueba',
  },
});

let selectedName = '';

export const fakeIdentityProvider: IdentityProvider = {
  requestCredentials: () => Promise.resolve({ idToken: selectedName ? `dev:${selectedName}` : 'default-test-user' }),
};

export function TestUserPicker(): ReactNode {
  const t = useTranslate();
  const [name, setName] = useState(selectedName);
  useEffect(() => {
    selectedName = name.trim();
  }, [name]);

  return (
    <Column gap="sm">
      <Text variant="footnote" color="textSecondary">
        {t('title')}
      </Text>
      <Row isWrapping gap="sm" role="radiogroup" aria-label={t('title')}>
        {['', ...TEST_USER_NAMES].map((option) => (
          <Chip
            key={option}
            role="radio"
            aria-checked={option === name}
            label={option || t('defaultUser')}
            isActive={option === name}
            onPress={() => setName(option)}
          />
        ))}
      </Row>
      <TextInput
        testID="test-user-name"
        aria-label={t('otherName')}
        placeholder={t('otherName')}
        placeholderTextColor={useColors().textTertiary}
        value={name}
        onChangeText={setName}
        style={useStyles().input}
      />
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  input: {
    ...TEXT_VARIANTS.secondary,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    color: colors.textPrimary,
    backgroundColor: colors.surface,
  },
}));
