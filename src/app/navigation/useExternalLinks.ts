import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import type { AppContext } from '../../commands/AppContext';
import { findPropagation } from '../../database/propagationRepository';
import { useAppContext } from '../../shared/hooks/useAppContext';
import type { StackParamList } from '../../shared/routes';
import { type LinkTarget, parseDeepLink } from './deepLinks';
import { consumeLaunchUrl } from './launchUrl';

type RootNavigation = NavigationContainerRef<StackParamList>;

function openPropagationDetail(navigation: RootNavigation, propagationId: string): void {
  const route = navigation.getCurrentRoute();
  const isOpen =
    route?.name === 'PropagationDetail' && route.params.propagationId === propagationId;
  if (!isOpen) {
    // `navigate` would reuse another propagation's Detail screen, and any sheet that is open on it.
    navigation.dispatch(StackActions.push('PropagationDetail', { propagationId }));
  }
}

async function openTarget(
  { database }: AppContext,
  navigation: RootNavigation,
  target: LinkTarget,
): Promise<void> {
  if (target.screen === 'paywall') {
    navigation.navigate('Paywall');
  } else if (
    target.screen === 'propagation' &&
    (await findPropagation(database, target.propagationId))
  ) {
    openPropagationDetail(navigation, target.propagationId);
  } else {
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }
}

/** Opens the screen for a tapped reminder or widget, on a cold start too. */
export function useExternalLinks(navigation: RootNavigation, isNavigationReady: boolean): void {
  const context = useAppContext();

  useEffect(() => {
    if (!isNavigationReady) {
      return undefined;
    }
    const { recordError } = context.crashReporter;

    function openUrl(url: string | null): void {
      const target = parseDeepLink(url ?? '');
      if (target) {
        openTarget(context, navigation, target).catch(recordError);
      }
    }

    consumeLaunchUrl().then(openUrl, recordError);
    const urlSubscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
    const unsubscribeFromPresses = context.reminders.subscribeToPresses((propagationId) => {
      openTarget(context, navigation, { screen: 'propagation', propagationId }).catch(recordError);
    });
    return () => {
      urlSubscription.remove();
      unsubscribeFromPresses();
    };
  }, [context, navigation, isNavigationReady]);
}
