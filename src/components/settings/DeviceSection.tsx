import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES, MAPS_APPS } from '../../domain/enumerations';
import { usePreferences, useUpdatePreferences } from '../../hooks/usePreferences';
import { ReminderSettings } from '../reminder/ReminderSettings';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { OptionRow } from './OptionRow';

const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;

export function DeviceSection(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();

  return (
    <>
      <SectionHeader title={t('settings.device.title')} />
      <RowGroup>
        <OptionRow
          icon="translate"
          title={t('settings.device.language')}
          options={LANGUAGE_CHOICES.map((value) => ({
            value,
            label: t(`settings.device.languages.${value}`),
          }))}
          value={preferences.language}
          onChange={(language) => updatePreferences({ language })}
        />
        <OptionRow
          icon="navigation-variant-outline"
          title={t('settings.device.mapsApp')}
          options={MAPS_APPS.map((value) => ({
            value,
            label: t(`settings.device.mapsApps.${value}`),
          }))}
          value={preferences.mapsApp}
          onChange={(mapsApp) => updatePreferences({ mapsApp })}
        />
        <ReminderSettings />
      </RowGroup>
    </>
  );
}
