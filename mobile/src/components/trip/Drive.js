import { useTranslation } from 'react-i18next';
import { Notice, Text } from '../ui';
import { driveFigures } from './wording';

/** The drive that leads to a stop of the itinerary, as a warning if there is too little time for it. */
export function Drive({ drive, isFromAbove }) {
  const { t } = useTranslation('trip');
  const values = { ...driveFigures(drive), place: drive.from.place };
  if (drive.problem)
    return (
      <Notice
        tone="amber"
        icon="warning-outline"
        title={t(`drive.${drive.problem}`)}
        message={t('drive.short', values)}
      />
    );
  return (
    <Text variant="caption" color="softInk">
      {t(isFromAbove ? 'drive.about' : 'drive.aboutFrom', values)}
    </Text>
  );
}
