// Sharing that says how it went. Neither function rejects.
import i18next from 'i18next';
import { shareFile, shareText } from '../../lib/share';
import { toast } from '../ui';

const reportFailure = () => toast(i18next.t('ratings:share.failed'), { tone: 'danger' });

/** Takes { title, text }. */
export const offerText = (message) =>
  shareText(message).then(
    (how) => how === 'copied' && toast(i18next.t('ratings:share.copied')),
    reportFailure,
  );

/** Takes { name, type, text }. */
export const offerFile = (file) => shareFile(file).catch(reportFailure);
