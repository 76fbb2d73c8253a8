import { useTranslation } from 'react-i18next';
import { PalateSummary } from '../../components/taste/PalateSummary';
import { Button, Card, Failure, Stack, Text } from '../../components/ui';
import { dropDeviceProfile, useReplaceAccountProfile } from '../../data/palate';
import { joinWords } from '../../lib/words';
import { useOffline } from '../../stores/connection';

function Summary({ title, profile }) {
  const { t } = useTranslation('taste');
  const { avoidedVarietals = [] } = profile;
  return (
    <>
      <PalateSummary title={title} profile={profile} />
      {avoidedVarietals.length > 0 && (
        <Text color="softInk">{t('choice.avoids', { grapes: joinWords(avoidedVarietals) })}</Text>
      )}
    </>
  );
}

/** The account's palate beside the one made here as a guest, with a button to keep each. */
export function PalateChoice({ conflict: { inAccount, onDevice } }) {
  const { t } = useTranslation('taste');
  const offline = useOffline();
  const replace = useReplaceAccountProfile();
  return (
    <Stack>
      <Card>
        <Summary title={t('choice.inAccount')} profile={inAccount} />
        <Button
          variant="secondary"
          title={t('choice.keep')}
          disabled={replace.isPending}
          onPress={dropDeviceProfile}
        />
      </Card>
      <Card>
        <Summary title={t('choice.onDevice')} profile={onDevice} />
        <Failure error={replace.error} />
        <Button
          variant="secondary"
          title={t('choice.replace')}
          busy={replace.isPending}
          disabled={offline}
          onPress={() => replace.mutate(onDevice)}
        />
      </Card>
    </Stack>
  );
}
