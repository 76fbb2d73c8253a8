import { useTranslation } from 'react-i18next';
import { Menu } from '../../components/account/Menu';
import { openLink } from '../../components/shell/openLink';
import { Button, Card, Notice, Screen, Section, Stack, Text } from '../../components/ui';
import { useIsDemo } from '../../data/health';
import { useOperator } from '../../data/operator';

const SECTIONS = ['kept', 'shared', 'rights', 'terms'];
const OTHERS_PAGES = {
  googleMaps: 'https://maps.google.com/help/terms_maps/',
  google: 'https://policies.google.com/privacy',
  stripe: 'https://stripe.com/privacy',
};

function useLinkRow() {
  const { t } = useTranslation('privacy');
  return (key, url) =>
    url && { icon: 'document-text-outline', title: t(`links.${key}`), onPress: () => openLink(url) };
}

/** The rest of the page needs no server, so this part takes no room until it has something to say. */
function Operator() {
  const { t } = useTranslation('privacy');
  const linkRow = useLinkRow();
  const { data, error, refetch } = useOperator();
  if (!data)
    return (
      error && (
        <Notice message={t('operator.failed')}>
          <Button compact variant="secondary" title={t('retry')} onPress={() => refetch()} />
        </Notice>
      )
    );

  const { name, supportEmail, privacyUrl, termsUrl } = data;
  const rows = [
    linkRow('privacy', privacyUrl),
    linkRow('terms', termsUrl),
    supportEmail && {
      icon: 'mail-outline',
      title: t('links.support'),
      caption: supportEmail,
      onPress: () => openLink(`mailto:${supportEmail}`),
    },
  ].filter(Boolean);
  return (
    <>
      {Boolean(name) && <Text>{t('operator.name', { name })}</Text>}
      {rows.length > 0 && <Menu title={t('operator.title')} rows={rows} />}
    </>
  );
}

export function PrivacyScreen() {
  const { t } = useTranslation('privacy');
  const linkRow = useLinkRow();
  const isDemo = useIsDemo();
  return (
    <Screen title={t('title')}>
      <Text color="softInk">{t('summary')}</Text>
      {isDemo && <Notice message={t('demo')} />}
      <Operator />
      {SECTIONS.map((section) => (
        <Section key={section} title={t(`${section}.title`)}>
          <Card>
            {Object.entries(t(`${section}.points`, { returnObjects: true })).map(([key, { title, text }]) => (
              <Stack key={key} gap="xs">
                <Text variant="strong" level={3}>
                  {title}
                </Text>
                <Text color="softInk">{text}</Text>
              </Stack>
            ))}
          </Card>
        </Section>
      ))}
      <Menu
        title={t('links.others')}
        rows={Object.entries(OTHERS_PAGES).map(([key, url]) => linkRow(key, url))}
      />
    </Screen>
  );
}
