import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changedFields } from '#core/collections.js';
import { MIDDLE_LEVEL } from '#core/taste/palate.js';
import { BestMatch } from '../../components/taste/BestMatch';
import { LevelQuestion } from '../../components/taste/LevelQuestion';
import { StyleChoice } from '../../components/taste/StyleChoice';
import { Chip } from '../../components/ui';
import { PalateDialog } from './PalateDialog';
import { useWinesForMe } from './useWinesForMe';

/** Asks one of the quiz's questions again. */
export function AnswerDialog({ question, profile, onClose }) {
  const { t } = useTranslation('taste');
  const wines = useWinesForMe();
  const [answer, setAnswer] = useState(profile[question]);
  const [opened] = useState(profile);
  const change = { [question]: answer };

  return (
    <PalateDialog
      title={t(`${question}.question`)}
      changes={changedFields(opened, change)}
      saved={t('quiz.saved')}
      onClose={onClose}
    >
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
    </PalateDialog>
  );
}

const styles = { unsure: { alignSelf: 'center', marginTop: -16 } };
