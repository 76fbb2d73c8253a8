import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MIDDLE_LEVEL } from '#core/taste/palate.js';
import { BestMatch } from '../../components/taste/BestMatch';
import { LevelQuestion } from '../../components/taste/LevelQuestion';
import { StyleChoice } from '../../components/taste/StyleChoice';
import { Button, Chip, Dialog, Failure, FoldingRow, toast } from '../../components/ui';
import { useAccountOffline } from '../../data/deviceData';
import { useEditProfile } from '../../data/palate';
import { changedFields } from '#core/collections.js';
import { useWinesForMe } from './useWinesForMe';

/** Asks one of the quiz's questions again. */
export function AnswerDialog({ question, profile, onClose }) {
  const { t } = useTranslation('taste');
  const wines = useWinesForMe();
  const offline = useAccountOffline();
  const edit = useEditProfile();
  const [answer, setAnswer] = useState(profile[question]);
  const [opened] = useState(profile);
  const change = { [question]: answer };

  function onSuccess() {
    toast(t('quiz.saved'));
    onClose();
  }

  const footer = (
    <>
      <Failure error={edit.error} />
      <FoldingRow>
        <Button grow variant="secondary" title={t('cancel')} onPress={onClose} />
        <Button
          grow
          title={t(offline ? 'offline.title' : 'save')}
          busy={edit.isPending}
          disabled={offline}
          onPress={() => edit.mutate(changedFields(opened, change), { onSuccess })}
        />
      </FoldingRow>
    </>
  );

  return (
    <Dialog visible title={t(`${question}.question`)} footer={footer} onClose={onClose}>
      {question === 'styles' ? (
        <StyleChoice value={answer} onChange={setAnswer} />
      ) : (
        <>
          <LevelQuestion
            attribute={question}
            value={answer}
            prompt={t('leftOut')}
            onChange={setAnswer}
            artHeight={96}
          />
          <Chip
            title={t('notSure')}
            selected={answer === null}
            onPress={() => setAnswer(answer === null ? (profile[question] ?? MIDDLE_LEVEL) : null)}
            style={styles.unsure}
          />
        </>
      )}
      <BestMatch title={t('preview.edit')} profile={{ ...profile, ...change }} wines={wines} />
    </Dialog>
  );
}

const styles = { unsure: { alignSelf: 'center', marginTop: -16 } };
