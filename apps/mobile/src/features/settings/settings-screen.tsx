import { CURRENCIES, LANGUAGE_PREFERENCES, THEME_PREFERENCES, type Preferences } from '@libreta/domain';
import type { ReactNode } from 'react';
import { useAccount, usePreferences } from '../../state';
import { writeRecords } from '../../sync';
import { getLinkProps, Icon, ListGroup, ListRow, runAction, Screen, Section, SelectRow } from '../../ui';
import { DeleteAccountButton, SignOutButton, useSyncStatus } from '../account';
import { CalendarSettingsRow } from '../calendar';
import { RateSettingsRow } from '../rates';
import { useTranslate } from './translations';

export function SettingsScreen(): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const preferences = usePreferences();
  const syncStatus = useSyncStatus();
  const updatePreferences = (changedFields: Partial<Preferences>): void =>
    runAction(() =>
      writeRecords(account, (writer) => writer.updateRecord('preferences', preferences.id, changedFields)),
    );

  return (
    <Screen title={t('title')}>
      <Section title={t('preferences')}>
        <ListGroup>
          <SelectRow
            icon="contrast-outline"
            label={t('theme')}
            options={THEME_PREFERENCES.map((value) => ({ value, label: t(value) }))}
            value={preferences.theme}
            onChange={(theme) => updatePreferences({ theme })}
          />
          <SelectRow
            icon="language-outline"
            label={t('language')}
            options={LANGUAGE_PREFERENCES.map((value) => ({ value, label: t(value) }))}
            value={preferences.language}
            onChange={(language) => updatePreferences({ language })}
          />
          <SelectRow
            icon="cash-outline"
            label={t('defaultCurrency')}
            options={CURRENCIES.map((value) => ({ value, label: t(value) }))}
            value={preferences.defaultCurrency}
            onChange={(defaultCurrency) => updatePreferences({ defaultCurrency })}
          />
          <RateSettingsRow />
          <ListRow
            hasChevron
            title={t('categories')}
            leading={<Icon name="pricetags-outline" />}
            {...getLinkProps('/categories')}
          />
        </ListGroup>
      </Section>
      <Section title={t('account')}>
        <ListGroup>
          <ListRow
            title={account.user.displayName}
            subtitle={t('signedInWithGoogle')}
            leading={<Icon name="person-outline" />}
          />
          <ListRow
            hasChevron
            title={t('sync')}
            subtitle={syncStatus.label}
            leading={<Icon name={syncStatus.icon} />}
            {...getLinkProps('/settings/sync')}
          />
          <CalendarSettingsRow />
        </ListGroup>
      </Section>
      <SignOutButton />
      <DeleteAccountButton />
    </Screen>
  );
}
