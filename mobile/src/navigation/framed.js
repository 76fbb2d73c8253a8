// What every screen gets: room for a notch at its side, the Offline banner, its own error boundary, and a check of who may see it.
import { useIsFocused } from '@react-navigation/native';
import { memo, startTransition, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineFrame } from '../components/shell/OfflineFrame';
import { Button, Placeholder, Screen, Skeleton } from '../components/ui';
import { onDemand } from '../lib/onDemand';
import { SignInInvitation } from '../screens/account/SignInInvitation';
import { useOffline } from '../stores/connection';
import { useUser } from '../stores/session';

const DRAW_EARLY_AFTER_MS = 2000;

// Home lies beneath every link, and need not be drawn until it is looked at.
function useIsDrawn(focused, preloadEarly) {
  const [drawn, setDrawn] = useState(focused);
  if (focused && !drawn) setDrawn(true);
  useEffect(() => {
    if (!preloadEarly) return undefined;
    const timer = setTimeout(async () => {
      if (await preloadEarly()) startTransition(() => setDrawn(true));
    }, DRAW_EARLY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [preloadEarly]);
  return drawn;
}

export function framed({ screen, load, title, access, modal, tab, early }) {
  const Content = screen ?? onDemand(load);

  function Bare({ children }) {
    const { t } = useTranslation();
    return (
      <Screen title={t(title)} modal={modal}>
        {children}
      </Screen>
    );
  }

  function Crashed({ resetErrorBoundary }) {
    const { t } = useTranslation();
    return (
      <Bare>
        <Placeholder icon="alert-circle-outline" title={t('crashed.title')} message={t('crashed.message')}>
          <Button title={t('retry')} onPress={resetErrorBoundary} />
        </Placeholder>
      </Bare>
    );
  }

  // Memoized, so that covering or uncovering a screen does not draw it again.
  const Guarded = memo(function Guarded(props) {
    const { t } = useTranslation();
    const user = useUser();
    if (!access || (user && (access === 'user' || user.role === access)))
      return (
        <Content
          key={access && user.id}
          fallback={
            <Bare>
              <Skeleton />
            </Bare>
          }
          {...props}
        />
      );
    return (
      <Bare>
        {user ? (
          <Placeholder
            icon="lock-closed-outline"
            title={t('staffOnly.title')}
            message={t(`staffOnly.${access}`)}
          />
        ) : (
          <SignInInvitation about={tab ? props.route.name : undefined} />
        )}
      </Bare>
    );
  });

  function Framed(props) {
    const offline = useOffline();
    const focused = useIsFocused();
    const { left, right } = useSafeAreaInsets();
    const drawn = useIsDrawn(focused, early && Platform.OS === 'web' && Content.preload);
    return (
      <View role="main" style={[styles.fill, { paddingLeft: left, paddingRight: right }]}>
        <OfflineFrame offline={offline && focused}>
          <ErrorBoundary FallbackComponent={Crashed}>{drawn && <Guarded {...props} />}</ErrorBoundary>
        </OfflineFrame>
      </View>
    );
  }

  return Object.assign(Framed, { preload: Content.preload });
}

const styles = { fill: { flex: 1 } };
