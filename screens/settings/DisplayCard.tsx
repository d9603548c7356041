import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/buttons/ChipGroup';
import { Card } from '../../components/Card';
import { showErrorToast } from '../../components/toasts/showToast';
import { type DeviceState, TEXT_SCALES, THEME_MODES } from '../../domain/deviceState';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { selectDeviceState } from '../../store/selectors/appSelectors';

const TEXT_SCALE_NAMES = { 1: 'normal', 1.25: 'large', 1.5: 'largest' } as const;

/** These settings belong to the device, so read-only mode does not restrict them. */
export function DisplayCard(): ReactElement {
  const { database } = useServices();
  const deviceState = useAppSelector(selectDeviceState);
  const saveChanges = (changes: Partial<DeviceState>): Promise<void> =>
    database.updateDeviceState(changes).catch(showErrorToast);
  return (
    <Card title={t('settings.display')} icon="format-size">
      <AppText variant="strong">{t('settings.textSize')}</AppText>
      <ChipGroup
        label={t('settings.textSize')}
        values={TEXT_SCALES}
        selectedValue={deviceState.textScale}
        getTitle={textScale => t(`settings.textScales.${TEXT_SCALE_NAMES[textScale]}`)}
        onSelect={textScale => saveChanges({ textScale })}
      />
      <AppText variant="strong">{t('settings.theme')}</AppText>
      <ChipGroup
        label={t('settings.theme')}
        values={THEME_MODES}
        selectedValue={deviceState.themeMode}
        getTitle={themeMode => t(`settings.themeModes.${themeMode}`)}
        onSelect={themeMode => saveChanges({ themeMode })}
      />
    </Card>
  );
}
