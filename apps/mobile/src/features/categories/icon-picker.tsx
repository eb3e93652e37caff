import type { Language } from '@libreta/domain';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n';
import { Column, Row, Text, type FieldProps } from '../../ui';
import { CategoryChoice } from './category-choice';
import { useTranslate } from './translations';

/** Ionicons names without their `-outline` suffix, with the labels that screen readers speak. */
const ICON_LABELS: Record<string, Record<Language, string>> = {
  pricetag: { en: 'Tag', es: 'Etiqueta' },
  restaurant: { en: 'Cutlery', es: 'Cubiertos' },
  cart: { en: 'Cart', es: 'Changuito' },
  cafe: { en: 'Coffee', es: 'Café' },
  beer: { en: 'Beer', es: 'Cerveza' },
  bus: { en: 'Bus', es: 'Colectivo' },
  car: { en: 'Car', es: 'Auto' },
  airplane: { en: 'Plane', es: 'Avión' },
  home: { en: 'House', es: 'Casa' },
  key: { en: 'Key', es: 'Llave' },
  flash: { en: 'Lightning', es: 'Rayo' },
  wifi: { en: 'Wi-Fi', es: 'Wi-Fi' },
  medkit: { en: 'First aid', es: 'Botiquín' },
  barbell: { en: 'Barbell', es: 'Pesa' },
  paw: { en: 'Paw', es: 'Huella' },
  shirt: { en: 'Shirt', es: 'Remera' },
  'bag-handle': { en: 'Bag', es: 'Bolsa' },
  film: { en: 'Film', es: 'Película' },
  school: { en: 'Graduation cap', es: 'Birrete' },
  gift: { en: 'Gift', es: 'Regalo' },
  briefcase: { en: 'Briefcase', es: 'Maletín' },
  laptop: { en: 'Laptop', es: 'Notebook' },
  card: { en: 'Card', es: 'Tarjeta' },
  'shield-checkmark': { en: 'Shield', es: 'Escudo' },
};

export function IconPicker({ color, value, onChange }: FieldProps<string> & { color: string }): ReactNode {
  const t = useTranslate();
  const language = useLanguage();
  return (
    <Column gap="xs">
      <Text aria-hidden variant="footnote" color="textSecondary">
        {t('icon')}
      </Text>
      <Row isWrapping gap="xs" role="radiogroup" aria-label={t('icon')}>
        {Object.entries(ICON_LABELS).map(([icon, labels]) => (
          <CategoryChoice
            key={icon}
            category={{ icon, color, name: labels[language] }}
            isSelected={icon === value}
            onPress={() => onChange(icon)}
          />
        ))}
      </Row>
    </Column>
  );
}
